const minDurationMs = 4000;
const readingMsPerCharacter = 100;

export function getToastDurationMs(message: string): number {
    return Math.max(minDurationMs, message.length * readingMsPerCharacter);
}
