import browserModule from "expo-web-browser/build/ExpoWebBrowser";
import { AppState, Linking, Platform } from "react-native";
import { nativeLinks } from "./nativeLinks";

// Only the native module is mocked, so the library's own Android session logic runs.
jest.mock("expo-web-browser/build/ExpoWebBrowser", () => ({}));

const checkUrl = "https://provider.example/check/1";
const returnUrl = "isara://verification";

const openSession = () => nativeLinks.openBrowserSession(checkUrl, returnUrl);

function emitEvent(emitter, event) {
    emitter.addEventListener.mock.lastCall[1](event);
}

/** Each returns the session's promise after the native events of one platform. */
const platformEvents = {
    ios: {
        redirect() {
            browserModule.openAuthSessionAsync.mockResolvedValue({
                type: "success",
                url: returnUrl,
            });
            return openSession();
        },
        cancel() {
            browserModule.openAuthSessionAsync.mockResolvedValue({
                type: "cancel",
            });
            return openSession();
        },
    },
    android: {
        async redirect() {
            const session = openSession();
            emitEvent(Linking, { url: `${returnUrl}?session=1` });
            await session;
            emitEvent(AppState, "active");
        },
        cancel() {
            const session = openSession();
            emitEvent(AppState, "background");
            emitEvent(AppState, "active");
            return session;
        },
    },
}[Platform.OS];

const expectedNativeCall = {
    ios: {
        method: "openAuthSessionAsync",
        args: [
            checkUrl,
            returnUrl,
            expect.objectContaining({ preferEphemeralSession: true }),
        ],
    },
    android: {
        method: "openBrowserAsync",
        args: [checkUrl, expect.anything()],
    },
}[Platform.OS];

beforeEach(() => {
    browserModule.openAuthSessionAsync = jest.fn();
    browserModule.openBrowserAsync = jest.fn(async () => ({ type: "opened" }));
    for (const emitter of [AppState, Linking]) {
        jest.spyOn(emitter, "addEventListener").mockReturnValue({
            remove: jest.fn(),
        });
    }
});

test("a browser session opens the URL and resolves on the redirect", async () => {
    await platformEvents.redirect();

    expect(browserModule[expectedNativeCall.method]).toHaveBeenCalledWith(
        ...expectedNativeCall.args,
    );
});

test("a cancelled browser session resolves, and another can start", async () => {
    await platformEvents.cancel();

    await platformEvents.cancel();

    expect(browserModule[expectedNativeCall.method]).toHaveBeenCalledTimes(2);
});

test("a browser session rejects when no browser opens", async () => {
    browserModule[expectedNativeCall.method].mockRejectedValue(
        new Error("no browser"),
    );

    await expect(openSession()).rejects.toThrow("no browser");
});
