import { Button } from "@/components/Button/Button";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { useOpenAlarms } from "./useOpenAlarms";

/** The header's control. It leads to the hold button even while a sent alarm is open, which may be from an earlier emergency. */
export function EmergencyButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { ownAlarm, isUnsent } = useOpenAlarms();
    const isAlarmOpen = ownAlarm !== undefined && ownAlarm.kind !== "test";
    const openLabel = isUnsent ? "alarm.header.unsent" : "alarm.header.open";
    return (
        <Button
            variant="danger"
            isCompact
            icon={isAlarmOpen ? "notifications-active" : "emergency"}
            label={t(isAlarmOpen ? openLabel : "common.emergency")}
            onPress={() =>
                navigation.navigate(
                    isAlarmOpen && isUnsent ? "AlarmStatus" : "Emergency",
                    undefined,
                    { pop: true },
                )
            }
        />
    );
}
