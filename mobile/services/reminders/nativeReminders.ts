import * as Notifications from "expo-notifications";
import { toPermissionResult } from "../toPermissionResult";
import type { ReminderService } from "./ReminderService";

export const nativeReminders: ReminderService = {
    requestPermission: async () =>
        toPermissionResult(await Notifications.requestPermissionsAsync()),
    async scheduleReminder({ id, title, body, dueAt }) {
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body },
            trigger:
                dueAt === undefined
                    ? null
                    : {
                          type: Notifications.SchedulableTriggerInputTypes.DATE,
                          date: dueAt,
                      },
        });
    },
    async cancelReminder(id) {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },
};
