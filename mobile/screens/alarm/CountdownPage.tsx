import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useNow } from "@/hooks/useNow";
import { formatList } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { useServices } from "@/services/ServicesContext";
import {
    countdownCancelled,
    countdownFinished,
    type DeviceAlarm,
} from "@/store/alarmSlice";
import { useAppDispatch } from "@/store/hooks";
import { spacing } from "@/theme";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { countdownDurationMs, getRemainingCountdownMs } from "./countdown";
import { ProgressRing } from "./ProgressRing";
import { useCountdownBackGuard } from "./useCountdownBackGuard";

const tickIntervalMs = 200;

export function CountdownPage({ alarm }: { alarm: DeviceAlarm }) {
    const { t, locale } = useTranslation();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const hasLargeText = useHasLargeText();
    const { haptics } = useServices();
    const { reachableFriends, isLoaded } = useTrustedFriends();
    const remainingMs = getRemainingCountdownMs(
        alarm.triggeredAt,
        useNow(tickIntervalMs),
    );
    const remainingSeconds = Math.max(Math.ceil(remainingMs / 1000), 1);
    const progress = useSharedValue(remainingMs / countdownDurationMs);
    const names = formatList(
        reachableFriends.map(({ name }) => name),
        locale,
    );
    const messageWithoutNames = isLoaded
        ? "alarm.hold.noFriends"
        : "alarm.hold.unknownRecipients";

    useCountdownBackGuard();
    useAnnouncement(t("alarm.countdown.announcement"));
    useEffect(
        () => haptics.playFeedback("impact"),
        [haptics, remainingSeconds],
    );
    useEffect(() => {
        progress.set(
            withTiming(remainingMs / countdownDurationMs, {
                duration: tickIntervalMs,
                easing: Easing.linear,
            }),
        );
    }, [progress, remainingMs]);

    function handleCancel() {
        dispatch(countdownCancelled());
        goBack();
    }

    const sendNow = () => dispatch(countdownFinished());
    return (
        <Page
            palette="dark"
            footer={
                <>
                    <Button
                        label={t("alarm.countdown.cancel")}
                        icon="close"
                        onPress={handleCancel}
                    />
                    <Call112Button onPress={sendNow} />
                </>
            }
        >
            <View style={[styles.content, !hasLargeText && styles.spacious]}>
                {alarm.isTest && (
                    <View>
                        <Badge tone="warning" label={t("alarm.kinds.test")} />
                    </View>
                )}
                <Text variant={hasLargeText ? "heading" : "title"} isCentered>
                    {t("alarm.countdown.title")}
                </Text>
                <ProgressRing size={184} progress={progress}>
                    <Text
                        variant="display"
                        role="timer"
                        style={styles.seconds}
                        allowFontScaling={false}
                    >
                        {remainingSeconds}
                    </Text>
                </ProgressRing>
                <Text color="textMuted" isCentered>
                    {names
                        ? t("alarm.countdown.recipients", { names })
                        : t(messageWithoutNames)}
                </Text>
                <Button
                    variant="text"
                    label={t("alarm.countdown.sendNow")}
                    onPress={sendNow}
                />
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
    },
    spacious: { gap: spacing.xl, paddingTop: spacing.lg },
    seconds: { fontSize: 88, lineHeight: 104 },
});
