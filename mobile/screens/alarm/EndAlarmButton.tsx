import { useEndAlarmMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { alarmClosed } from "@/store/alarmSlice";
import { useAppDispatch } from "@/store/hooks";
import { useState } from "react";

interface EndAlarmButtonProps {
    alarmId: string;
    onEnded?: () => void;
}

/** The alarm counts as ended only once the server has answered. */
export function EndAlarmButton({ alarmId, onEnded }: EndAlarmButtonProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [endAlarm, { isLoading, error, reset }] = useEndAlarmMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    function closeSheet() {
        setIsConfirming(false);
        reset();
    }

    async function handleConfirm() {
        const result = await endAlarm({ id: alarmId });
        if (!result.error) {
            closeSheet();
            onEnded?.();
            dispatch(alarmClosed(alarmId));
            showToast(t("alarm.end.done"));
        }
    }

    return (
        <>
            <Button
                variant="secondary"
                label={t("alarm.end.label")}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={t("alarm.end.title")}
                    message={t("alarm.end.message")}
                    confirmLabel={t("alarm.end.confirm")}
                    cancelLabel={t("alarm.end.keep")}
                    isLoading={isLoading}
                    error={error}
                    onConfirm={handleConfirm}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
