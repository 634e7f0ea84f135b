import {
    type OwnReport,
    type ReportReason,
    useUpdateReportMutation,
} from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet, SheetTextInput } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { TextField } from "@/components/TextField/TextField";
import { useToast } from "@/components/Toast/ToastProvider";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import type { TargetMember } from "@/store/moderationSlice";
import { countCharacters } from "@/utils/countCharacters";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

const maxNoteLength = 1000;
const reasons = [
    "harassment",
    "fake",
    "underage",
    "other",
] as const satisfies ReportReason[];
const formSchema = z.object({
    reason: z.enum(reasons),
    note: z
        .string()
        .trim()
        .refine((note) => countCharacters(note) <= maxNoteLength),
});

interface ReportSheetProps {
    report: OwnReport;
    /** Enables the Block option. */
    member?: TargetMember;
    onClose: () => void;
}

/** Adds a reason and a note to a report that the server already has. */
export function ReportSheet({ report, member, onClose }: ReportSheetProps) {
    const { t } = useTranslation();
    const showToast = useToast();
    const { blockMember } = useMemberActions();
    const [updateReport, update] = useUpdateReportMutation();
    const [closeAttemptCount, setCloseAttemptCount] = useState(0);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { reason: report.reason, note: report.note },
    });
    const { isDirty } = formState;

    const submit = handleSubmit(async (reportDetailsInput) => {
        if (!isDirty) {
            onClose();
            return;
        }
        const { error } = await updateReport({
            id: report.id,
            reportDetailsInput,
        });
        if (!error) {
            onClose();
            showToast(t("moderation.reportSheet.saved"));
        }
    });

    /** The block does not wait for the details, so a failure to save them cannot prevent it. */
    function handleBlock(target: TargetMember) {
        blockMember(target);
        void submit();
    }

    return (
        <Sheet
            // A swipe has already moved the sheet off screen, so a refused close mounts it again.
            key={closeAttemptCount}
            title={t("moderation.reportSheet.title")}
            onClose={
                isDirty
                    ? () => setCloseAttemptCount(closeAttemptCount + 1)
                    : onClose
            }
        >
            {closeAttemptCount > 0 ? (
                <Banner
                    tone="warning"
                    message={t("moderation.reportSheet.discardWarning")}
                    action={{
                        label: t("moderation.reportSheet.discard"),
                        onPress: onClose,
                    }}
                />
            ) : (
                <Text color="textMuted">
                    {t("moderation.reportSheet.message")}
                </Text>
            )}
            <Controller
                control={control}
                name="reason"
                render={({ field }) => (
                    <ChipGroup>
                        {reasons.map((reason) => (
                            <Chip
                                key={reason}
                                selectionRole="radio"
                                label={t(`moderation.reportReasons.${reason}`)}
                                isSelected={field.value === reason}
                                onPress={() => field.onChange(reason)}
                            />
                        ))}
                    </ChipGroup>
                )}
            />
            <Controller
                control={control}
                name="note"
                render={({ field, fieldState }) => (
                    <TextField
                        label={t("moderation.reportSheet.noteLabel")}
                        multiline
                        InputComponent={SheetTextInput}
                        maxCharacterCount={maxNoteLength}
                        value={field.value}
                        onChangeText={field.onChange}
                        error={
                            fieldState.error &&
                            t("moderation.reportSheet.noteTooLong", {
                                count: maxNoteLength,
                            })
                        }
                    />
                )}
            />
            <ErrorBanner error={update.error} />
            <Button
                label={t(
                    isDirty ? "moderation.reportSheet.send" : "common.done",
                )}
                isLoading={update.isLoading}
                onPress={() => void submit()}
            />
            {member && (
                <Button
                    variant="dangerOutline"
                    icon="block"
                    label={
                        member.name
                            ? t("moderation.blockMember", { name: member.name })
                            : t("moderation.blockUnnamed")
                    }
                    onPress={() => handleBlock(member)}
                />
            )}
        </Sheet>
    );
}
