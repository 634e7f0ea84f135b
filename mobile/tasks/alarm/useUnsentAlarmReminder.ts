import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { selectIsAccountDeleted } from "@/store/accountSlice";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { useEffect } from "react";

const reminderId = "alarm:unsent";
/** Lets the attempt that backgrounding starts succeed first. The system shows the reminder even if it suspends the app. */
const reminderDelayMs = 4000;

/** Tells the member who leaves the app that her alarm is no longer being retried. */
export function useUnsentAlarmReminder(): void {
    const { reminders } = useServices();
    const { t } = useTranslation();
    const hasUnsentAlarm = useAppSelector(selectHasUnsentAlarm);
    const isForeground = useAppSelector(selectIsForeground);
    const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
    const isNeeded = hasUnsentAlarm && !isForeground;

    useEffect(() => {
        const update = isNeeded
            ? reminders.scheduleReminder({
                  id: reminderId,
                  title: t("alarm.reminder.title"),
                  body: t(
                      isAccountDeleted
                          ? "alarm.unsendable.message"
                          : "alarm.reminder.body",
                  ),
                  dueAt: Date.now() + reminderDelayMs,
              })
            : reminders.cancelReminder(reminderId);
        // iOS rejects without the notification permission. The alarm screen also says to keep the app open.
        update.catch(() => {});
    }, [reminders, t, isNeeded, isAccountDeleted]);
}
