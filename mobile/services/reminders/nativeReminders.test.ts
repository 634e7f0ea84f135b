import * as Notifications from "expo-notifications";
import { nativeReminders } from "./nativeReminders";

jest.mock("expo-notifications", () => ({
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    SchedulableTriggerInputTypes: { DATE: "date" },
}));

const reminder = { id: "timer:a-1", title: "Title", body: "Body", dueAt: 1000 };

function getScheduledContent() {
    return Notifications.scheduleNotificationAsync.mock.lastCall[0].content;
}

test("a reminder's actions become the buttons of its category", async () => {
    await nativeReminders.scheduleReminder({
        ...reminder,
        actions: [{ id: "confirm", title: "I'm okay" }],
    });

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
        "timera1",
        [
            {
                identifier: "confirm",
                buttonTitle: "I'm okay",
                options: {
                    opensAppToForeground: true,
                    isAuthenticationRequired: true,
                },
            },
        ],
    );
    expect(getScheduledContent().categoryIdentifier).toBe("timera1");
});

test("a reminder is silent by default", async () => {
    await nativeReminders.scheduleReminder(reminder);

    expect(getScheduledContent().sound).toBe(false);
});
