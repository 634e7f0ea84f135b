const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { WebSocket } = require("ws");

/** Exposes Node's network stack, which setup.ts installs over jest-expo's stubs. */
module.exports = class extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.nodeNetworkGlobals = {
            fetch,
            Request,
            Response,
            Headers,
            FormData,
            Blob,
            File,
            AbortController,
            AbortSignal,
            TextDecoder,
            ReadableStream,
            URL,
            URLSearchParams,
            WebSocket,
        };
    }
};
