import type { Event } from "./generated";

const connectTimeoutMs = 10_000;
/** The server sends a heartbeat every 25 s, so this allows for one that is late. */
const idleTimeoutMs = 40_000;
const sessionRevokedCloseCode = 4401;

export interface EventSocketOptions {
    apiUrl: string;
    token: string;
    onOpen(): void;
    onEvent(event: Event): void;
    /** Called at most once, and never after the caller has closed the socket. */
    onClose(details: { isSessionRevoked: boolean }): void;
}

/** Opens one connection to GET /events and returns the function that closes it. It does not reconnect. */
export function openEventSocket({
    apiUrl,
    token,
    onOpen,
    onEvent,
    onClose,
}: EventSocketOptions): () => void {
    // A subprotocol is the only header that every WebSocket client can set, and a URL would reach proxy logs.
    const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`, [
        "isara.events",
        `bearer.${token}`,
    ]);
    let timer = setTimeout(() => handleClose(), connectTimeoutMs);

    function closeSocket() {
        clearTimeout(timer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
    }

    function handleClose(event?: { code?: number }) {
        closeSocket();
        onClose({ isSessionRevoked: event?.code === sessionRevokedCloseCode });
    }

    // A phone that changes networks gets no close event for the old connection.
    function restartIdleTimer() {
        clearTimeout(timer);
        timer = setTimeout(() => handleClose(), idleTimeoutMs);
    }

    socket.onopen = () => {
        restartIdleTimer();
        onOpen();
    };
    socket.onmessage = ({ data }: { data: string }) => {
        restartIdleTimer();
        if (data !== "") {
            onEvent(JSON.parse(data) as Event);
        }
    };
    socket.onclose = handleClose;
    return closeSocket;
}
