import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";

interface ConfirmSheetProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    onClose: () => void;
    isDestructive?: boolean;
    isLoading?: boolean;
    error?: unknown;
}

export function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onClose,
    isDestructive = false,
    isLoading = false,
    error,
}: ConfirmSheetProps) {
    const { t } = useTranslation();
    return (
        <Sheet title={title} onClose={onClose}>
            <Text color="textMuted">{message}</Text>
            <ErrorBanner error={error} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                isLoading={isLoading}
                onPress={onConfirm}
            />
            <Button
                label={cancelLabel ?? t("common.cancel")}
                variant="secondary"
                onPress={onClose}
            />
        </Sheet>
    );
}
