import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { selectIsSignedIn } from "@/store/accountSlice";
import { type DeviceAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { EndAlarmButton } from "./EndAlarmButton";
import { SignInBanner } from "./SignInBanner";
import { StatusLayout } from "./StatusLayout";

export function UnsentAlarmPage({ alarm }: { alarm: DeviceAlarm }) {
    const { t } = useTranslation();
    const goBack = useGoBack();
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
            endButton={
                <EndAlarmButton alarmId={alarm.id} isUnsent onEnded={goBack} />
            }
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
