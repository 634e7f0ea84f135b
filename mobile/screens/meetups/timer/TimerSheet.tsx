import { useArmSafetyTimerMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useNow } from "@/hooks/useNow";
import { formatDay, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { addMinutes } from "date-fns/addMinutes";
import { max } from "date-fns/max";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { NoFriendsBanner } from "./NoFriendsBanner";
import { ReminderPermissionBanner } from "./ReminderPermissionBanner";
import { TimerErrorBanner } from "./TimerErrorBanner";

const modes = {
    arm: { minuteOptions: [60, 120, 180, 240, 360], initialMinutes: 240 },
    extend: { minuteOptions: [30, 60, 120, 240], initialMinutes: 60 },
};

interface TimerSheetProps {
    meetupId: string;
    mode: keyof typeof modes;
    /** The start of the meetup to arm, or the deadline to extend. The options count from it, or from now if it has passed. */
    from: string;
    onClose: () => void;
}

export function TimerSheet({ meetupId, mode, from, onClose }: TimerSheetProps) {
    const { t, locale } = useTranslation();
    const hasLargeText = useHasLargeText();
    const showToast = useToast();
    const [armTimer, { error, isLoading }] = useArmSafetyTimerMutation();
    const [selectedMinutes, setSelectedMinutes] = useState(
        modes[mode].initialMinutes,
    );
    const origin = max([
        from,
        roundToNearestMinutes(useNow(60_000), {
            nearestTo: 5,
            roundingMethod: "ceil",
        }),
    ]);
    const deadline = addMinutes(origin, selectedMinutes);
    const time = formatTime(deadline);

    async function handleSave() {
        const { data } = await armTimer({
            id: meetupId,
            body: { deadline: deadline.toISOString() },
        });
        if (data) {
            showToast(t("meetups.timer.saved", { time }));
            onClose();
        }
    }

    return (
        <Sheet title={t(`meetups.timer.${mode}Title`)} onClose={onClose}>
            {mode === "arm" && (
                <Text color="textMuted">{t("meetups.timer.explanation")}</Text>
            )}
            <Text variant="labelStrong">{`${t("meetups.timer.deadline")} · ${formatDay(deadline, locale)}`}</Text>
            <ChipGroup>
                {modes[mode].minuteOptions.map((minutes) => (
                    <Chip
                        key={minutes}
                        selectionRole="radio"
                        style={!hasLargeText && styles.option}
                        label={formatTime(addMinutes(origin, minutes))}
                        isSelected={minutes === selectedMinutes}
                        onPress={() => setSelectedMinutes(minutes)}
                    />
                ))}
            </ChipGroup>
            {mode === "arm" && <NoFriendsBanner />}
            {mode === "arm" && <ReminderPermissionBanner />}
            <TimerErrorBanner
                error={error}
                deadline={mode === "extend" ? from : undefined}
            />
            <Button
                label={t(`meetups.timer.${mode}Action`, { time })}
                isLoading={isLoading}
                onPress={handleSave}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    option: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
