const baseDelayMs = 1000;
const maxDelayMs = 30_000;

/** Doubles with each failure. The jitter keeps clients from returning together after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
    if (failureCount === 0) {
        return 0;
    }
    const limitMs = Math.min(maxDelayMs, baseDelayMs * 2 ** (failureCount - 1));
    return (limitMs * (1 + Math.random())) / 2;
}
