import { type Alarm, type OpenAlarm, useGetAlarmQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { selectIsSignedIn } from "@/store/accountSlice";
import { selectDeviceAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import {
    describeLocation,
    formatAlarmTime,
    summarizeAlarm,
} from "./describeAlarm";
import { EndAlarmButton } from "./EndAlarmButton";
import { RecipientList } from "./RecipientList";
import { SignInBanner } from "./SignInBanner";
import { StatusLayout } from "./StatusLayout";

const pollingIntervalMs = 2000;

export function SentAlarmPage({ id, kind }: OpenAlarm) {
    const translation = useTranslation();
    const { t } = translation;
    const goBack = useGoBack();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isOwnDevice = useAppSelector(
        (state) => selectDeviceAlarm(state)?.id === id,
    );
    const isFocused = useIsFocused();
    const { data: alarm, error } = useGetAlarmQuery(
        { id },
        {
            skip: !isSignedIn,
            pollingInterval: isFocused ? pollingIntervalMs : 0,
            skipPollingIfUnfocused: true,
        },
    );
    const isOutdated = error !== undefined || !isSignedIn;
    const summary = alarm
        ? summarizeAlarm(alarm, translation)
        : { title: t("alarm.status.unknown"), isUrgent: false };
    const isAcknowledged = alarm?.recipients.some(
        ({ acknowledgedAt }) => acknowledgedAt,
    );

    function describeSending({
        recipients,
        receivedAt,
        location,
    }: Alarm): string {
        if (recipients.length === 0) {
            return t("alarm.status.noFriends");
        }
        const sentences = [
            t(
                kind === "timer"
                    ? "alarm.status.timerStarted"
                    : "alarm.status.started",
                { time: formatAlarmTime(receivedAt, translation) },
            ),
            location
                ? t("alarm.status.withLocation", {
                      details: describeLocation(location, translation),
                  })
                : t("alarm.status.withoutLocation"),
            location &&
                isOwnDevice &&
                !isOutdated &&
                t("alarm.status.keepsUpdating"),
        ];
        return sentences.filter(Boolean).join(" ");
    }

    return (
        <StatusLayout
            kind={kind}
            title={summary.title}
            message={
                alarm
                    ? describeSending(alarm)
                    : t("alarm.status.unknownMessage")
            }
            isUrgent={summary.isUrgent || (isOutdated && !isAcknowledged)}
            canRepeat
            endButton={<EndAlarmButton alarmId={id} onEnded={goBack} />}
        >
            {!isSignedIn && (
                <SignInBanner message={t("alarm.status.signedOut")} />
            )}
            {isSignedIn && isOutdated && (
                <Banner
                    tone="warning"
                    icon="cloud-off"
                    message={t("alarm.status.outdated")}
                />
            )}
            {alarm && <RecipientList recipients={alarm.recipients} />}
            {!alarm && !isOutdated && <Skeleton heights={[128]} />}
        </StatusLayout>
    );
}
