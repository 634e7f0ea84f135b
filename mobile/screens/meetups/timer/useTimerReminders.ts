import type { Meetup } from "@/api/generated";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { useEffect, useRef } from "react";
import { buildTimerReminder } from "./timerReminder";

/**
 * Keeps one local reminder per armed timer. It has no effect cleanup, because Android can
 * unmount the app in the background and the reminders must outlive that.
 */
export function useTimerReminders(meetups: Meetup[]): void {
    const { t } = useTranslation();
    const { reminders } = useServices();
    const isForeground = useAppSelector(selectIsForeground);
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
            const reminder = deadline && buildTimerReminder(id, deadline, t);
            if (reminder) {
                await reminders.scheduleReminder(reminder);
            }
        }

        for (const id of new Set([
            ...previousDeadlines.keys(),
            ...deadlines.keys(),
        ])) {
            // iOS can refuse a reminder without the permission. The return from the settings app retries it.
            updateReminder(id).catch(() =>
                scheduledDeadlines.current.delete(id),
            );
        }
    }, [meetups, reminders, t, isForeground]);
}
