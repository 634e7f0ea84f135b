import * as KeepAwake from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as Network from "expo-network";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";
import { nativeDisplay } from "./display/nativeDisplay";
import { nativeLifecycle } from "./lifecycle/nativeLifecycle";
import { nativeLinks } from "./links/nativeLinks";
import { findPosition } from "./location/findPosition";
import { nativeLocation } from "./location/nativeLocation";
import { nativeNetwork } from "./network/nativeNetwork";
import { nativeReminders } from "./reminders/nativeReminders";
import { nativeTokenStore } from "./tokenStore/nativeTokenStore";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-linking", () => ({
    getInitialURL: jest.fn(),
    addEventListener: jest.fn(),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-secure-store", () => ({
    setItemAsync: jest.fn(),
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
}));
jest.mock("expo-notifications", () => ({
    scheduleNotificationAsync: jest.fn(),
    SchedulableTriggerInputTypes: { DATE: "date" },
}));
jest.mock("expo-location", () => ({
    Accuracy: {},
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test("the token stays readable while the phone is locked", async () => {
    await nativeTokenStore.writeToken("token");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
        "sessionToken",
        "token",
        { keychainAccessible: "afterFirstUnlock" },
    );
});

test("a location permission that the system no longer asks for is blocked", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
        granted: false,
        canAskAgain: false,
    });

    expect(await nativeLocation.requestPermission()).toBe("blocked");
});

test("a hanging position request yields the last known position", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    Location.getLastKnownPositionAsync.mockResolvedValue({
        coords: { latitude: 48, longitude: 11, accuracy: 30 },
        timestamp: 5,
    });

    expect(await findPosition(nativeLocation, 0)).toEqual({
        lat: 48,
        lng: 11,
        accuracyMeters: 30,
        measuredAt: 5,
    });
});

test("a position watch that is stopped before it starts is removed", async () => {
    const removal = new Promise((remove) =>
        Location.watchPositionAsync.mockResolvedValue({
            remove: () => remove("removed"),
        }),
    );

    nativeLocation.watchPosition(jest.fn())();

    expect(await removal).toBe("removed");
});

test("the inactive state under a system dialog is not the background", () => {
    const listener = jest.fn();
    nativeLifecycle.subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ["inactive", "active", "background"].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("an unknown network state counts as online", () => {
    const listener = jest.fn();
    nativeNetwork.subscribe(listener);
    const [emitState] = Network.addNetworkStateListener.mock.lastCall;

    [{ isConnected: false }, {}].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the link that launched the app is reported", async () => {
    Linking.getInitialURL.mockResolvedValue("isara://verification");

    expect(await new Promise((resolve) => nativeLinks.subscribe(resolve))).toBe(
        "isara://verification",
    );
});

test("releasing one keep-awake request leaves another active", () => {
    const releaseFirst = nativeDisplay.keepAwake();
    nativeDisplay.keepAwake();
    const [[firstTag], [secondTag]] =
        KeepAwake.activateKeepAwakeAsync.mock.calls;

    releaseFirst();

    expect(firstTag).not.toBe(secondTag);
    expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test("a reminder is scheduled under its ID for its due time", async () => {
    await nativeReminders.scheduleReminder({
        id: "timer:1",
        title: "Title",
        body: "Body",
        dueAt: 1000,
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
        expect.objectContaining({
            identifier: "timer:1",
            trigger: expect.objectContaining({ type: "date", date: 1000 }),
        }),
    );
});
