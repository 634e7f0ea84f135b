import { getBackoffDelayMs } from "@/utils/getBackoffDelayMs";
import { type EventSocketOptions, openEventSocket } from "./eventSocket";

/** A connection that ends sooner counts as a failure, so a server that accepts and drops is not flooded. */
const minStableDurationMs = 10_000;

/** Keeps an event socket open until the returned function is called. `onClose` reports each lost connection. */
export function openReconnectingEventSocket(
    options: EventSocketOptions,
): () => void {
    let failureCount = 0;
    let cancel: () => void;

    function connect() {
        let openedAt = Infinity;
        cancel = openEventSocket({
            ...options,
            onOpen() {
                openedAt = Date.now();
                options.onOpen();
            },
            onClose(details) {
                const wasStable = Date.now() - openedAt >= minStableDurationMs;
                failureCount = wasStable ? 1 : failureCount + 1;
                const timer = setTimeout(
                    connect,
                    getBackoffDelayMs(failureCount),
                );
                cancel = () => clearTimeout(timer);
                options.onClose(details);
            },
        });
    }

    connect();
    return () => cancel();
}
