import type { LocationService, Position } from "./LocationService";

/** Returns a fresh fix, or the last known one if none arrives within `timeoutMs`. It never rejects. */
export async function findPosition(
    location: LocationService,
    timeoutMs = 4000,
): Promise<Position | null> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), timeoutMs);
    });
    const position = await Promise.race([
        location.getCurrentPosition().catch(() => null),
        timeout,
    ]);
    clearTimeout(timer);
    return position ?? location.getLastKnownPosition();
}
