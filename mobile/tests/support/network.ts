const { fetch: nodeFetch, WebSocket: NodeWebSocket } =
    globalThis.nodeNetworkGlobals;
const openSockets = new Set();

/** The simulated network between the app and the server. Requests of the test itself bypass it. */
export const network = {
    isOnline: true,
    /** `(request, send) => Promise<Response>`: may delay, fail or observe each request of the app. */
    interceptor: undefined,
    dropSockets: () => openSockets.forEach((socket) => socket.terminate()),
};

async function fetchFromApp(input, init) {
    if (!network.isOnline) {
        throw new TypeError("Network request failed");
    }
    const request = new Request(input, init);
    const send = () => nodeFetch(request);
    return network.interceptor ? network.interceptor(request, send) : send();
}

class AppWebSocket extends NodeWebSocket {
    constructor(...args) {
        super(...args);
        // Unlike a phone's socket, `ws` throws an error that has no listener.
        this.on("error", () => {});
        openSockets.add(this);
        this.on("close", () => openSockets.delete(this));
        if (!network.isOnline) {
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
