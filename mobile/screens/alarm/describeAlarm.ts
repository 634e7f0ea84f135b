import type {
    Alarm,
    AlarmDeliveryStatus,
    AlarmLocation,
} from "@/api/generated";
import {
    formatDayAndTime,
    formatList,
    formatTime,
} from "@/localization/format";
import type { useTranslation } from "@/localization/useTranslation";
import { isToday } from "date-fns/isToday";

type Translation = ReturnType<typeof useTranslation>;

export interface AlarmSummary {
    title: string;
    /** Nobody is known to be reacting, so the screen leads with 112 and the phone's own SMS. */
    isUrgent: boolean;
}

/** Words the delivery statuses without claiming more than the server knows. */
export function summarizeAlarm(
    { recipients, isUnanswered }: Pick<Alarm, "recipients" | "isUnanswered">,
    { t, locale }: Translation,
): AlarmSummary {
    const listNames = (status: AlarmDeliveryStatus) =>
        recipients
            .filter((recipient) => recipient.status === status)
            .map(({ name }) => name);
    const acknowledgedNames = listNames("acknowledged");
    if (acknowledgedNames.length > 0) {
        const values = {
            count: acknowledgedNames.length,
            names: formatList(acknowledgedNames, locale),
        };
        return {
            title: t("alarm.status.acknowledged", values),
            isUrgent: false,
        };
    }
    if (listNames("failed").length === recipients.length) {
        return { title: t("alarm.status.nobodyAlerted"), isUrgent: true };
    }
    if (isUnanswered) {
        return { title: t("alarm.status.unanswered"), isUrgent: true };
    }
    const isAccepted = listNames("accepted").length > 0;
    return {
        title: t(isAccepted ? "alarm.status.accepted" : "alarm.status.pending"),
        isUrgent: false,
    };
}

/** "21:02", with its day unless that is today, because an alarm stays open for two days and a cached fix can be older. */
export function formatAlarmTime(time: string, { locale }: Translation): string {
    return isToday(time) ? formatTime(time) : formatDayAndTime(time, locale);
}

function describeAge(ageSeconds: number, { t }: Translation): string {
    const minutes = Math.floor(ageSeconds / 60);
    return minutes < 120
        ? t("alarm.location.ageMinutes", { minutes })
        : t("alarm.location.ageHours", { hours: Math.floor(minutes / 60) });
}

/** "from 21:02, 3 min ago, within 25 m" */
export function describeLocation(
    location: AlarmLocation,
    translation: Translation,
): string {
    const { t } = translation;
    return [
        t("alarm.location.measuredAt", {
            time: formatAlarmTime(location.measuredAt, translation),
        }),
        location.ageSeconds >= 60 &&
            describeAge(location.ageSeconds, translation),
        location.accuracyMeters &&
            t("alarm.location.accuracy", { meters: location.accuracyMeters }),
    ]
        .filter(Boolean)
        .join(", ");
}
