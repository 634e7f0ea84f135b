export const countdownDurationMs = 5000;

/** Stays within the countdown's duration even if the device's clock was changed. */
export function getRemainingCountdownMs(
    triggeredAt: number,
    now: number,
): number {
    const remainingMs = triggeredAt + countdownDurationMs - now;
    return Math.min(Math.max(remainingMs, 0), countdownDurationMs);
}
