import { spawn } from "node:child_process";
import { once } from "node:events";
import { devServerPath } from "./paths";

const sendRequest = globalThis.nodeNetworkGlobals?.fetch ?? fetch;

/** Returns JSON methods that reject on a status other than 2xx. */
function createClient(baseUrl, token?) {
    async function request(method, path, body?) {
        const isForm = body instanceof FormData;
        const response = await sendRequest(baseUrl + path, {
            method,
            headers: {
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(body && !isForm && { "Content-Type": "application/json" }),
            },
            body: isForm ? body : JSON.stringify(body),
        });
        const text = await response.text();
        if (!response.ok) {
            throw new Error(
                `${method} ${path} returned ${response.status}: ${text}`,
            );
        }
        return text ? JSON.parse(text) : undefined;
    }
    return {
        get: (path) => request("GET", path),
        post: (path, body?) => request("POST", path, body),
        put: (path, body?) => request("PUT", path, body),
        delete: (path) => request("DELETE", path),
    };
}

/** Starts the real Go server on a temporary database. */
export async function startDevServer({
    isSeeded = false,
    environment = {},
} = {}) {
    const child = spawn(devServerPath, ["-temporary", `-seed=${isSeeded}`], {
        env: {
            ...process.env,
            LISTEN_HOST: "127.0.0.1",
            PORT: "0",
            DATABASE_POOL_SIZE: "4",
            DATABASE_ALARM_POOL_SIZE: "2",
            ...environment,
        },
    });
    let errorOutput = "";
    child.stderr.on("data", (chunk) => (errorOutput += chunk));
    const exit = once(child, "exit");
    const url = await new Promise((resolve, reject) => {
        child.stdout.once("data", (chunk) =>
            resolve(/API: (\S+)/.exec(chunk)[1]),
        );
        void exit.then(() =>
            reject(new Error(`dev server exited: ${errorOutput}`)),
        );
    });
    const anonymous = createClient(url);

    return {
        url,
        ...anonymous,
        /** Takes the fields of seed.UserOptions, and returns the member with a client that has her session. */
        async createUser(options = {}) {
            const user = await anonymous.post("/dev/users", options);
            return { ...user, ...createClient(url, user.token) };
        },
        createConnection: async (first, second) =>
            (
                await anonymous.post("/dev/connections", {
                    userIds: [first.id, second.id],
                })
            ).id,
        advanceClock: (seconds) => anonymous.post("/dev/clock", { seconds }),
        listMessagesTo: async (recipient) =>
            (await anonymous.get("/dev/outbox")).filter(
                ({ to }) => to === recipient,
            ),
        async stop() {
            child.stdin.end();
            await exit;
            if (errorOutput.includes("level=ERROR")) {
                throw new Error(`dev server logged an error:\n${errorOutput}`);
            }
        },
    };
}
