import { useToast } from "@/components/Toast/ToastProvider";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { useServices } from "@/services/ServicesContext";
import { selectDeviceAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { buildMapUrl, formatCoordinates } from "./mapLink";

/** The fallback that needs neither the server nor mobile data: a draft in the phone's own SMS app. */
export function useOwnPhoneText(isTest: boolean): {
    label: string;
    openDraft: () => void;
} {
    const { t, locale } = useTranslation();
    const { smsComposer } = useServices();
    const showToast = useToast();
    const position = useAppSelector(selectDeviceAlarm)?.position;
    const phones = useTrustedFriends().reachableFriends.map(
        ({ phone }) => phone,
    );

    function openDraft() {
        const locationLine = position
            ? t("alarm.ownText.location", {
                  time: formatDayAndTime(position.measuredAt, locale),
                  coordinates: formatCoordinates(position),
                  url: buildMapUrl(position),
              })
            : t("alarm.ownText.noLocation");
        const text = `${t(isTest ? "alarm.ownText.test" : "alarm.ownText.alarm")}\n${locationLine}`;
        smsComposer
            .openDraft(phones, text)
            .catch(() => showToast(t("alarm.ownText.failed")));
    }

    return {
        label: t(
            phones.length > 0
                ? "alarm.ownText.label"
                : "alarm.ownText.labelWithoutFriends",
        ),
        openDraft,
    };
}
