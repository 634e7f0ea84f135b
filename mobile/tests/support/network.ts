const { fetch: nodeFetch, WebSocket: NodeWebSocket } =
    globalThis.nodeNetworkGlobals;
const openSockets = new Set();

/** The simulated network between the app and the server. Requests of the test itself bypass it. */
export const network = {
    isOnline: true,
    /** `(request, send) => Promise<Response>`: may delay, fail or observe each request of the app. */
    interceptor: undefined,
    /** While false, requests work but no socket opens. */
    acceptsSockets: true,
    dropSockets: () => openSockets.forEach((socket) => socket.terminate()),
    hasOpenSocket: () =>
        [...openSockets].some(
            ({ readyState }) => readyState === NodeWebSocket.OPEN,
        ),
};

/** Holds matching requests until the returned function is called, however long the app's request timeout is. */
export function holdRequests(isHeld) {
    let resumeRequests;
    const resumption = new Promise((resolve) => (resumeRequests = resolve));
    const intercept = network.interceptor ?? ((_request, send) => send());
    network.interceptor = (request, send) =>
        isHeld(request)
            ? resumption.then(() => send({ signal: null }))
            : intercept(request, send);
    return resumeRequests;
}

async function fetchFromApp(input, init) {
    if (!network.isOnline) {
        throw new TypeError("Network request failed");
    }
    const request = new Request(input, init);
    const send = (overrides?) => nodeFetch(request, overrides);
    return network.interceptor ? network.interceptor(request, send) : send();
}

class AppWebSocket extends NodeWebSocket {
    constructor(...args) {
        super(...args);
        // Unlike a phone's socket, `ws` throws an error that has no listener.
        this.on("error", () => {});
        openSockets.add(this);
        this.on("close", () => openSockets.delete(this));
        if (!network.isOnline || !network.acceptsSockets) {
            this.terminate();
        }
    }
}

export function installNetwork() {
    Object.assign(globalThis, globalThis.nodeNetworkGlobals, {
        fetch: fetchFromApp,
        WebSocket: AppWebSocket,
    });
}
