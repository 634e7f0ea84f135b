import { formatTime } from "@/localization/format";
import type { Translate } from "@/localization/translator";
import type { Reminder } from "@/services/reminders/ReminderService";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

const reminderLeadMs = minutesToMilliseconds(15);

/** The ID names the deadline, so an old reminder's button cannot disarm a later timer. */
export function formatActionId(
    action: "confirm" | "extend",
    deadline: string,
): string {
    return `${action}:${Date.parse(deadline)}`;
}

/** Returns undefined when the reminder's time has passed. */
export function buildTimerReminder(
    id: string,
    deadline: string,
    t: Translate,
): Reminder | undefined {
    const dueAt = Date.parse(deadline) - reminderLeadMs;
    if (dueAt <= Date.now()) {
        return undefined;
    }
    return {
        id,
        dueAt,
        title: t("meetups.timer.reminderTitle"),
        body: t("meetups.timer.reminderBody", { time: formatTime(deadline) }),
        hasSound: true,
        actions: [
            {
                id: formatActionId("confirm", deadline),
                title: t("meetups.timer.okay"),
            },
            {
                id: formatActionId("extend", deadline),
                title: t("meetups.timer.extend"),
            },
        ],
    };
}
