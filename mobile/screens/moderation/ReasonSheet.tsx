import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import {
    formatReason,
    listReasons,
    type Reason,
    type ReasonGroup,
} from "./reasons";

interface ReasonSheetProps<Group extends ReasonGroup> {
    group: Group;
    title: string;
    message: string;
    confirmLabel: string;
    successMessage: string;
    sendDecision: (reason: Reason<Group>) => Promise<{ error?: unknown }>;
    onDecided?: () => void;
    onClose: () => void;
}

/** Asks for the reason of a ban, unban or dismissal, and stays open if the server refuses it. */
export function ReasonSheet<Group extends ReasonGroup>({
    group,
    title,
    message,
    confirmLabel,
    successMessage,
    sendDecision,
    onDecided,
    onClose,
}: ReasonSheetProps<Group>) {
    const { t } = useTranslation();
    const showToast = useToast();
    const [selectedReason, setSelectedReason] = useState<Reason<Group>>();
    const [request, setRequest] = useState<{
        isLoading?: boolean;
        error?: unknown;
    }>({});

    async function submitDecision(reason: Reason<Group>) {
        setRequest({ isLoading: true });
        const { error } = await sendDecision(reason);
        if (error) {
            setRequest({ error });
            return;
        }
        showToast(successMessage);
        onClose();
        onDecided?.();
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <Text color="textMuted">{message}</Text>
            <ListCard>
                {listReasons(group).map((reason) => (
                    <ListRow
                        key={reason}
                        title={formatReason(t, group, reason)}
                        selection={{
                            role: "radio",
                            isSelected: reason === selectedReason,
                        }}
                        onPress={() => setSelectedReason(reason)}
                    />
                ))}
            </ListCard>
            <ErrorBanner error={request.error} />
            <Button
                label={confirmLabel}
                variant={group === "banReasons" ? "danger" : "primary"}
                isDisabled={!selectedReason}
                isLoading={request.isLoading}
                onPress={() =>
                    selectedReason && void submitDecision(selectedReason)
                }
            />
        </Sheet>
    );
}
