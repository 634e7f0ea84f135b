import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { nativePush } from "./nativePush";

jest.mock("expo-notifications", () => ({
    DEFAULT_ACTION_IDENTIFIER: "default",
    AndroidImportance: { HIGH: 6, MAX: 7 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

const channelNames = { default: "Messages", alarm: "Alerts" };
const buildNotification = (data, trigger = null) => ({
    request: { identifier: "id", content: { data }, trigger },
});

beforeEach(() => jest.resetAllMocks());

test("register returns the native token and the platform", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({
        type: Platform.OS,
        data: "token",
    });

    expect(await nativePush.register()).toEqual({
        platform: Platform.OS,
        token: "token",
    });
});

test("channels are created on Android only", async () => {
    await nativePush.configurePresentation(channelNames);

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
        ([id]) => id,
    );
    expect(channelIds).toEqual(
        Platform.OS === "android" ? ["default", "alarm"] : [],
    );
});

test.each([
    ["a message", { type: "message" }, false, false],
    ["a friend's alarm", { type: "alarm" }, true, true],
    ["a local reminder", undefined, true, false],
])(
    "the foreground behaviour of %s",
    async (_name, data, shouldShowBanner, shouldPlaySound) => {
        await nativePush.configurePresentation(channelNames);
        const [{ handleNotification }] =
            Notifications.setNotificationHandler.mock.lastCall;

        expect(await handleNotification(buildNotification(data))).toMatchObject(
            { shouldShowBanner, shouldPlaySound },
        );
    },
);

test("the tap that launched the app is delivered and cleared", () => {
    const data = { type: "alarm", resourceId: "alert" };
    Notifications.getLastNotificationResponse.mockReturnValue({
        notification: buildNotification(data),
    });
    const listener = jest.fn();

    nativePush.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ id: "id", data }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
    ["confirm", "confirm"],
    ["default", undefined],
])("the action %s is reported as %s", (actionIdentifier, expectedActionId) => {
    Notifications.getLastNotificationResponse.mockReturnValue({
        notification: buildNotification({}),
        actionIdentifier,
    });
    const listener = jest.fn();

    nativePush.subscribeToTaps(listener);

    expect(listener.mock.lastCall[0].actionId).toBe(expectedActionId);
});

test("a tap reads data from the top level of an APNs payload", () => {
    const listener = jest.fn();
    nativePush.subscribeToTaps(listener);
    const [handleResponse] =
        Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    const payload = { type: "message", resourceId: "chat" };

    handleResponse({
        notification: buildNotification(null, { type: "push", payload }),
    });

    expect(listener).toHaveBeenCalledWith({ id: "id", data: payload });
});
