import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { selectIsSignedIn } from "@/store/accountSlice";
import { alarmWithdrawn, type DeviceAlarm } from "@/store/alarmSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useState } from "react";
import { SignInBanner } from "./SignInBanner";
import { StatusLayout } from "./StatusLayout";

export function UnsentAlarmPage({ alarm }: { alarm: DeviceAlarm }) {
    const { t } = useTranslation();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isQueued = alarm.phase === "queued";
    return (
        <StatusLayout
            kind={alarm.isTest ? "test" : "manual"}
            title={t(isQueued ? "alarm.queued.title" : "alarm.sending.title")}
            message={t(
                isQueued ? "alarm.queued.message" : "alarm.sending.message",
            )}
            isUrgent={isQueued}
            canRepeat={alarm.isTest}
            endButton={<WithdrawButton alarmId={alarm.id} />}
        >
            {!isSignedIn && (
                <SignInBanner message={t("alarm.queued.signedOut")} />
            )}
            {isSignedIn && isQueued && (
                <Banner
                    tone="warning"
                    icon="sync"
                    message={t("alarm.queued.keepOpen")}
                />
            )}
        </StatusLayout>
    );
}

function WithdrawButton({ alarmId }: { alarmId: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const [isConfirming, setIsConfirming] = useState(false);

    function handleConfirm() {
        dispatch(alarmWithdrawn(alarmId));
        goBack();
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
                    message={t("alarm.end.unsentMessage")}
                    confirmLabel={t("alarm.end.unsentConfirm")}
                    cancelLabel={t("alarm.end.unsentKeep")}
                    isDestructive
                    onConfirm={handleConfirm}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
