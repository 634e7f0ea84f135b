import {
    type SafetyTimer,
    useDisarmSafetyTimerMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useNow } from "@/hooks/useNow";
import { formatDay, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NoFriendsBanner } from "./NoFriendsBanner";
import { TimerErrorBanner } from "./TimerErrorBanner";
import { formatActionId } from "./timerReminder";
import { TimerSheet } from "./TimerSheet";

interface TimerCardProps {
    meetupId: string;
    timer: SafetyTimer;
    /** The reminder's button that the member pressed. The card runs it like its own. */
    reminderActionId?: string;
    onReminderActionHandled?: () => void;
}

export function TimerCard(props: TimerCardProps) {
    return props.timer.state === "fired" ? (
        <FiredTimerCard timer={props.timer} />
    ) : (
        <ArmedTimerCard {...props} />
    );
}

function ArmedTimerCard({
    meetupId,
    timer,
    reminderActionId,
    onReminderActionHandled,
}: TimerCardProps) {
    const { t, locale } = useTranslation();
    const { haptics } = useServices();
    const showToast = useToast();
    const [disarmTimer, { error, isLoading, reset }] =
        useDisarmSafetyTimerMutation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isOverdue = useNow(10_000) >= Date.parse(timer.deadline);

    async function handleConfirm() {
        if ((await disarmTimer({ id: meetupId })).data) {
            haptics.playFeedback("success");
            showToast(t("meetups.timer.confirmed"));
        }
    }

    function handleExtend() {
        reset();
        setIsSheetOpen(true);
    }

    const isExtendRequested =
        reminderActionId === formatActionId("extend", timer.deadline);
    const isConfirmRequested =
        reminderActionId === formatActionId("confirm", timer.deadline);
    const confirmFromReminder = useEffectEvent(() => {
        onReminderActionHandled?.();
        void handleConfirm();
    });
    useEffect(() => {
        if (isConfirmRequested) {
            confirmFromReminder();
        }
    }, [isConfirmRequested]);

    function closeSheet() {
        onReminderActionHandled?.();
        setIsSheetOpen(false);
    }

    return (
        <Card>
            <TimerHeading
                caption={`${t("meetups.timer.title")} · ${formatDay(timer.deadline, locale)}`}
                title={t("meetups.timer.confirmBy", {
                    time: formatTime(timer.deadline),
                })}
            />
            <Text variant="caption" color="textMuted">
                {t(isOverdue ? "meetups.timer.overdue" : "meetups.timer.armed")}
            </Text>
            <NoFriendsBanner />
            <TimerErrorBanner error={error} deadline={timer.deadline} />
            <View style={styles.actions}>
                <Button
                    icon="check"
                    label={t("meetups.timer.okay")}
                    isLoading={isLoading}
                    onPress={handleConfirm}
                    style={styles.action}
                />
                <Button
                    variant="secondary"
                    label={t("meetups.timer.extend")}
                    onPress={handleExtend}
                    style={styles.action}
                />
            </View>
            {(isSheetOpen || isExtendRequested) && (
                <TimerSheet
                    meetupId={meetupId}
                    mode="extend"
                    from={timer.deadline}
                    onClose={closeSheet}
                />
            )}
        </Card>
    );
}

function FiredTimerCard({
    timer: { deadline, alarmId },
}: {
    timer: SafetyTimer;
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card>
            <TimerHeading
                isDanger
                caption={t("meetups.timer.title")}
                title={t("meetups.timer.firedTitle", {
                    time: formatTime(deadline),
                })}
            />
            <Text variant="caption" color="textMuted">
                {t("meetups.timer.fired")}
            </Text>
            {alarmId && (
                <Button
                    variant="dangerOutline"
                    label={t("meetups.timer.openAlert")}
                    onPress={() =>
                        navigation.navigate("AlarmDetail", { alarmId })
                    }
                />
            )}
        </Card>
    );
}

function TimerHeading({
    caption,
    title,
    isDanger,
}: {
    caption: string;
    title: string;
    isDanger?: boolean;
}) {
    const hasLargeText = useHasLargeText();
    return (
        <View style={styles.heading}>
            {!hasLargeText && (
                <IconTile icon="timer" size={48} isDanger={isDanger} />
            )}
            <View style={styles.headingText}>
                <Text variant="caption" color="textMuted">
                    {caption}
                </Text>
                <Text variant="section">{title}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    headingText: { flex: 1 },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flexGrow: 1 },
});
