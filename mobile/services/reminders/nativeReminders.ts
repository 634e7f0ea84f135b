import * as Notifications from "expo-notifications";
import type { Reminder, ReminderService } from "./ReminderService";

/** Returns the ID of a category that holds the reminder's actions, if it has any. */
async function registerCategory({ id, actions }: Reminder) {
    if (!actions) {
        return undefined;
    }
    // The library does not support ":" or "-" in a category's ID.
    const categoryId = id.replace(/\W/g, "");
    await Notifications.setNotificationCategoryAsync(
        categoryId,
        actions.map((action) => ({
            identifier: action.id,
            buttonTitle: action.title,
            options: {
                opensAppToForeground: true,
                isAuthenticationRequired: true,
            },
        })),
    );
    return categoryId;
}

export const nativeReminders: ReminderService = {
    async scheduleReminder(reminder) {
        const { id, title, body, dueAt, hasSound = false } = reminder;
        const categoryIdentifier = await registerCategory(reminder);
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: hasSound, categoryIdentifier },
            trigger:
                dueAt === undefined
                    ? null
                    : {
                          type: Notifications.SchedulableTriggerInputTypes.DATE,
                          date: dueAt,
                          channelId: "default",
                      },
        });
    },
    async cancelReminder(id) {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },
};
