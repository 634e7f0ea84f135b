import type {
    Alarm,
    AlarmDeliveryStatus,
    AlarmLocation,
} from "@/api/generated";
import { formatList, formatTime } from "@/localization/format";
import type { useTranslation } from "@/localization/useTranslation";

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

/** "From 21:02, 3 min ago, within 25 m" */
export function describeLocation(
    location: AlarmLocation,
    { t }: Translation,
): string {
    const minutes = Math.floor(location.ageSeconds / 60);
    return [
        t("alarm.location.measuredAt", {
            time: formatTime(location.measuredAt),
        }),
        minutes > 0 && t("alarm.location.age", { minutes }),
        location.accuracyMeters &&
            t("alarm.location.accuracy", { meters: location.accuracyMeters }),
    ]
        .filter(Boolean)
        .join(", ");
}
