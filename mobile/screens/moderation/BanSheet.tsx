import type { BanReason } from "@/api/generated";
import { useTranslation } from "@/localization/useTranslation";
import { ReasonSheet } from "./ReasonSheet";

interface BanSheetProps {
    name: string;
    sendDecision: (reason: BanReason) => Promise<{ error?: unknown }>;
    onDecided?: () => void;
    onClose: () => void;
}

export function BanSheet({ name, ...props }: BanSheetProps) {
    const { t } = useTranslation();
    return (
        <ReasonSheet
            group="banReasons"
            title={t("moderation.console.banTitle", { name })}
            message={t("moderation.console.banMessage")}
            confirmLabel={t("moderation.console.banConfirm", { name })}
            successMessage={t("moderation.console.bannedNotice", { name })}
            {...props}
        />
    );
}
