import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsAccountDeleted } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useOpenAlarms } from "./useOpenAlarms";

/** Leads back to the member's open alarm and to her friends' open alerts. */
export function OpenAlarmBanners() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { ownAlarm, isUnsent, receivedAlerts } = useOpenAlarms();
    const unsentStatus = useAppSelector(selectIsAccountDeleted)
        ? "unsendable"
        : "unsent";
    const label = t("alarm.banner.show");
    return (
        <>
            {ownAlarm && (
                <Banner
                    tone={ownAlarm.kind === "test" ? "warning" : "danger"}
                    icon="notifications-active"
                    message={t(
                        `alarm.banner.${isUnsent ? unsentStatus : ownAlarm.kind}`,
                    )}
                    action={{
                        label,
                        onPress: () =>
                            navigation.navigate("AlarmStatus", undefined, {
                                pop: true,
                            }),
                    }}
                />
            )}
            {receivedAlerts.map(({ id, kind }) => (
                <Banner
                    key={id}
                    tone={kind === "test" ? "warning" : "danger"}
                    icon="people"
                    message={t(
                        kind === "test"
                            ? "alarm.banner.receivedTest"
                            : "alarm.banner.received",
                    )}
                    action={{
                        label,
                        onPress: () =>
                            navigation.navigate("Alert", { alertId: id }),
                    }}
                />
            ))}
        </>
    );
}
