import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { selectIsAccountDeleted, selectIsSignedIn } from "@/store/accountSlice";
import { type DeviceAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { EndAlarmButton } from "./EndAlarmButton";
import { SignInBanner } from "./SignInBanner";
import { StatusLayout } from "./StatusLayout";

export function UnsentAlarmPage({ alarm }: { alarm: DeviceAlarm }) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
    const status = isAccountDeleted
        ? "unsendable"
        : alarm.phase === "queued"
          ? "queued"
          : "sending";
    return (
        <StatusLayout
            kind={alarm.isTest ? "test" : "manual"}
            title={t(`alarm.${status}.title`)}
            message={t(`alarm.${status}.message`)}
            isUrgent={status !== "sending"}
            canRepeat={alarm.isTest && !isAccountDeleted}
            endButton={
                <EndAlarmButton alarmId={alarm.id} isUnsent onEnded={goBack} />
            }
        >
            {!isSignedIn && !isAccountDeleted && (
                <SignInBanner message={t("alarm.queued.signedOut")} />
            )}
            {isSignedIn && status === "queued" && (
                <Banner
                    tone="warning"
                    icon="sync"
                    message={t("alarm.queued.keepOpen")}
                />
            )}
        </StatusLayout>
    );
}
