import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { useTriggerAlarm } from "./useTriggerAlarm";

export function TestAlarmRow() {
    const { t } = useTranslation();
    const triggerAlarm = useTriggerAlarm();
    const [isConfirming, setIsConfirming] = useState(false);

    function handleConfirm() {
        setIsConfirming(false);
        triggerAlarm({ isTest: true });
    }

    return (
        <>
            <ListRow
                icon="task-alt"
                title={t("alarm.test.title")}
                subtitle={t("alarm.test.subtitle")}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t("alarm.test.title")}
                    message={t("alarm.test.message")}
                    confirmLabel={t("alarm.test.confirm")}
                    onConfirm={handleConfirm}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
