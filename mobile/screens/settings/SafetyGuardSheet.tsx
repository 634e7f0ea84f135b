import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { selectHasArmedTimer } from "@/store/meetupsSlice";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { SafetyTimerCard } from "../meetups/SafetyTimerCard";

interface SafetyGuardSheetProps {
    onClose: () => void;
    /** The sheet that confirms the sign-out or deletion. */
    children: ReactNode;
}

/** Shows its children only once no alarm is queued and no timer is armed, and until then asks to settle them. */
export function SafetyGuardSheet({ onClose, children }: SafetyGuardSheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasUnsentAlarm = useAppSelector(selectHasUnsentAlarm);
    const hasArmedTimer = useAppSelector(selectHasArmedTimer);
    // The timer card links to other screens, which the sheet would cover.
    useEffect(
        () => navigation.addListener("blur", onClose),
        [navigation, onClose],
    );
    if (hasUnsentAlarm) {
        return (
            <ConfirmSheet
                title={t("account.guard.alarmTitle")}
                message={t("account.guard.alarmMessage")}
                confirmLabel={t("account.guard.openAlarm")}
                onConfirm={() => {
                    onClose();
                    navigation.navigate("AlarmStatus");
                }}
                onClose={onClose}
            />
        );
    }
    if (hasArmedTimer) {
        return (
            <Sheet title={t("account.guard.timerTitle")} onClose={onClose}>
                <Text color="textMuted">{t("account.guard.timerMessage")}</Text>
                <SafetyTimerCard />
            </Sheet>
        );
    }
    return children;
}
