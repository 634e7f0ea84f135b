import { useCallback, useRef } from "react";

const dropReleaseMs = 300;

/** Tells a press from the release of a drag, which can arrive as a press just after the drop. */
export function useDropGuard() {
    const lastDropTime = useRef(0);
    const markDrop = useCallback(() => {
        lastDropTime.current = Date.now();
    }, []);
    const isDropRelease = useCallback(
        () => Date.now() - lastDropTime.current <= dropReleaseMs,
        [],
    );
    return { markDrop, isDropRelease };
}
