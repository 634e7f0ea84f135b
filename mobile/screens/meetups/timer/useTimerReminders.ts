import type { Meetup } from "@/api/generated";
import { formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { useEffect, useRef } from "react";

const reminderLeadMs = minutesToMilliseconds(15);

/**
 * Keeps one local reminder per armed timer. It has no effect cleanup, because Android can
 * unmount the app in the background and the reminders must outlive that.
 */
export function useTimerReminders(meetups: Meetup[]): void {
    const { t } = useTranslation();
    const { reminders } = useServices();
    const scheduledDeadlines = useRef(new Map<string, string>());

    useEffect(() => {
        const previousDeadlines = scheduledDeadlines.current;
        const deadlines = new Map<string, string>(
            meetups.flatMap(({ id, timer }) =>
                timer?.state === "armed"
                    ? [[`timer:${id}`, timer.deadline] as const]
                    : [],
            ),
        );
        scheduledDeadlines.current = deadlines;

        async function updateReminder(id: string) {
            const deadline = deadlines.get(id);
            if (deadline === previousDeadlines.get(id)) {
                return;
            }
            if (previousDeadlines.has(id)) {
                await reminders.cancelReminder(id);
            }
            const dueAt = deadline ? Date.parse(deadline) - reminderLeadMs : 0;
            if (deadline && dueAt > Date.now()) {
                const body = t("meetups.timer.reminderBody", {
                    time: formatTime(deadline),
                });
                await reminders.scheduleReminder({
                    id,
                    dueAt,
                    title: t("meetups.timer.reminderTitle"),
                    body,
                });
            }
        }

        for (const id of new Set([
            ...previousDeadlines.keys(),
            ...deadlines.keys(),
        ])) {
            void updateReminder(id);
        }
    }, [meetups, reminders, t]);
}
