import { openReconnectingEventSocket } from "./reconnectingEventSocket";

let sockets;
let listeners;
let closeSocket;

beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    jest.spyOn(globalThis, "WebSocket").mockImplementation((url, protocols) => {
        sockets.push({ url, protocols, close: jest.fn() });
        return sockets.at(-1);
    });
    listeners = { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
    closeSocket = openReconnectingEventSocket({
        apiUrl: "https://api.test",
        token: "secret",
        ...listeners,
    });
});

afterEach(() => {
    closeSocket();
    jest.restoreAllMocks();
    jest.useRealTimers();
});

/** Drops the current connection, and returns the fake time until the next attempt. */
function measureReconnectDelayMs() {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
}

test("the token travels as a subprotocol, not in the URL", () => {
    expect(sockets[0]).toMatchObject({
        url: "wss://api.test/events",
        protocols: ["isara.events", "bearer.secret"],
    });
});

test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])(
    "the delay doubles up to its limit at jitter %d",
    (jitter, expectedDelaysMs) => {
        jest.spyOn(Math, "random").mockReturnValue(jitter);

        expect(expectedDelaysMs.map(measureReconnectDelayMs)).toEqual(
            expectedDelaysMs,
        );
    },
);

test("only a connection that lasted resets the delay", () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    measureReconnectDelayMs();
    sockets.at(-1).onopen();
    expect(measureReconnectDelayMs()).toBe(2000);

    sockets.at(-1).onopen();
    jest.advanceTimersByTime(10_000);

    expect(measureReconnectDelayMs()).toBe(1000);
});

test("a heartbeat keeps the connection and is not an event", () => {
    sockets[0].onopen();
    jest.advanceTimersByTime(25_000);

    sockets[0].onmessage({ data: "" });
    jest.advanceTimersByTime(25_000);

    expect(sockets).toHaveLength(1);
    expect(listeners.onEvent).not.toHaveBeenCalled();
});

test("a connection without heartbeats is replaced", () => {
    sockets[0].onopen();

    jest.advanceTimersByTime(41_000);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
});

test("close code 4401 reports a revoked session", () => {
    sockets[0].onclose({ code: 4401 });

    expect(listeners.onClose).toHaveBeenCalledWith({ isSessionRevoked: true });
});

test("closing during the backoff cancels the next attempt", () => {
    sockets[0].onclose({ code: 1006 });

    closeSocket();

    expect(jest.getTimerCount()).toBe(0);
});
