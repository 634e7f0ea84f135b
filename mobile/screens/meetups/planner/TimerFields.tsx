import { ListCard } from "@/components/Card/Card";
import { DateField } from "@/components/DateField/DateField";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { useNow } from "@/hooks/useNow";
import { formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { NoFriendsBanner } from "../timer/NoFriendsBanner";
import { ReminderPermissionBanner } from "../timer/ReminderPermissionBanner";
import {
    getDeadlineRange,
    type PlannerValues,
    translateFieldError,
} from "./plannerForm";

/** An armed timer can only be moved here. "I'm okay" is the one control that disarms it. */
export function TimerFields({ isArmed }: { isArmed: boolean }) {
    const { t } = useTranslation();
    const { control, clearErrors } = useFormContext<PlannerValues>();
    const hasTimer = useController({ control, name: "hasTimer" }).field;
    const deadline = useController({ control, name: "timerDeadline" });
    const deadlineRange = getDeadlineRange(
        useWatch({ control, name: "startsAt" }),
        useNow(60_000),
    );

    function toggleTimer() {
        hasTimer.onChange(!hasTimer.value);
        clearErrors("timerDeadline");
    }

    return (
        <Section
            title={t("meetups.timer.title")}
            description={t("meetups.timer.explanation")}
        >
            {!isArmed && (
                <ListCard>
                    <ListRow
                        icon="timer"
                        title={t("meetups.timer.option", {
                            time: formatTime(deadline.field.value),
                        })}
                        selection={{
                            role: "checkbox",
                            isSelected: hasTimer.value,
                        }}
                        onPress={toggleTimer}
                    />
                </ListCard>
            )}
            {hasTimer.value && (
                <>
                    <DateField
                        label={t("meetups.timer.deadline")}
                        hint={t("meetups.timer.reminderHint")}
                        mode="dateTime"
                        value={deadline.field.value}
                        onChange={deadline.field.onChange}
                        error={translateFieldError(
                            deadline.fieldState.error,
                            t,
                        )}
                        {...deadlineRange}
                    />
                    <NoFriendsBanner />
                    <ReminderPermissionBanner />
                </>
            )}
        </Section>
    );
}
