import { useEndAlarmMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsAccountDeleted } from "@/store/accountSlice";
import { alarmClosed, alarmWithdrawn } from "@/store/alarmSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useState } from "react";

interface EndAlarmButtonProps {
    alarmId: string;
    /** Withdraws the alarm on the device, without waiting for the server. */
    isUnsent?: boolean;
    onEnded?: () => void;
}

interface EndSheetProps extends Omit<EndAlarmButtonProps, "isUnsent"> {
    onClose: () => void;
}

export function EndAlarmButton({ isUnsent, ...props }: EndAlarmButtonProps) {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const EndSheet = isUnsent ? UnsentAlarmSheet : SentAlarmSheet;
    return (
        <>
            <Button
                variant="secondary"
                label={t("alarm.end.label")}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <EndSheet {...props} onClose={() => setIsConfirming(false)} />
            )}
        </>
    );
}

/** The alarm counts as ended only once the server has answered. */
function SentAlarmSheet({ alarmId, onEnded, onClose }: EndSheetProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [endAlarm, { isLoading, error }] = useEndAlarmMutation();

    async function handleConfirm() {
        const result = await endAlarm({ id: alarmId });
        if (!result.error) {
            onClose();
            onEnded?.();
            dispatch(alarmClosed(alarmId));
            showToast(t("alarm.end.done"));
        }
    }

    return (
        <ConfirmSheet
            title={t("alarm.end.title")}
            message={t("alarm.end.message")}
            confirmLabel={t("alarm.end.confirm")}
            cancelLabel={t("alarm.end.keep")}
            isLoading={isLoading}
            error={error}
            onConfirm={handleConfirm}
            onClose={onClose}
        />
    );
}

function UnsentAlarmSheet({ alarmId, onEnded, onClose }: EndSheetProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isAccountDeleted = useAppSelector(selectIsAccountDeleted);

    function handleConfirm() {
        dispatch(alarmWithdrawn(alarmId));
        onEnded?.();
    }

    return (
        <ConfirmSheet
            title={t("alarm.end.title")}
            message={t(
                isAccountDeleted
                    ? "alarm.unsendable.endMessage"
                    : "alarm.end.unsentMessage",
            )}
            confirmLabel={t(
                isAccountDeleted
                    ? "alarm.end.confirm"
                    : "alarm.end.unsentConfirm",
            )}
            cancelLabel={t(
                isAccountDeleted ? "alarm.end.keep" : "alarm.end.unsentKeep",
            )}
            isDestructive
            onConfirm={handleConfirm}
            onClose={onClose}
        />
    );
}
