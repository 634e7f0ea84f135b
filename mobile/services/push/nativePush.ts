import type { PushDevice } from "@/api/generated";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { toPermissionResult } from "../toPermissionResult";
import type { PushService } from "./PushService";

/** The open app shows these through its socket, so a banner would repeat them. */
const typesShownInApp: unknown[] = ["message", "match"];

/** On iOS, `content.data` holds only the payload's `body` key, so top-level keys come from the trigger. */
function getData({ content, trigger }: Notifications.NotificationRequest) {
    const payload =
        trigger && "payload" in trigger ? trigger.payload : undefined;
    return { ...payload, ...content.data };
}

function toPushDevice({ data }: Notifications.DevicePushToken): PushDevice {
    return {
        platform: Platform.OS === "ios" ? "ios" : "android",
        token: String(data),
    };
}

async function getForegroundBehavior({
    request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
    const { type } = getData(request);
    const isShown = !typesShownInApp.includes(type);
    return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // The member's own alarm and timer reminders stay silent, since her date may be beside her.
        shouldPlaySound: type === "alarm",
        shouldSetBadge: false,
    };
}

export const nativePush: PushService = {
    async configurePresentation(channelNames) {
        Notifications.setNotificationHandler({
            handleNotification: getForegroundBehavior,
        });
        if (Platform.OS === "android") {
            await Notifications.setNotificationChannelAsync("default", {
                name: channelNames.default,
                importance: Notifications.AndroidImportance.HIGH,
            });
            await Notifications.setNotificationChannelAsync("alarm", {
                name: channelNames.alarm,
                importance: Notifications.AndroidImportance.MAX,
                vibrationPattern: [0, 600, 200, 600, 200, 600],
            });
        }
    },
    getPermission: async () =>
        toPermissionResult(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
        toPermissionResult(await Notifications.requestPermissionsAsync()),
    register: async () =>
        toPushDevice(await Notifications.getDevicePushTokenAsync()),
    subscribeToTokenChanges(listener) {
        const subscription = Notifications.addPushTokenListener((token) =>
            listener(toPushDevice(token)),
        );
        return () => subscription.remove();
    },
    subscribeToTaps(listener) {
        function handleResponse({
            notification: { request },
            actionIdentifier,
        }: Notifications.NotificationResponse) {
            // Otherwise the next subscription would receive this tap again.
            Notifications.clearLastNotificationResponse();
            listener({
                id: request.identifier,
                data: getData(request),
                actionId:
                    actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
                        ? undefined
                        : actionIdentifier,
            });
        }

        const subscription =
            Notifications.addNotificationResponseReceivedListener(
                handleResponse,
            );
        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) {
            handleResponse(launchResponse);
        }
        return () => subscription.remove();
    },
};
