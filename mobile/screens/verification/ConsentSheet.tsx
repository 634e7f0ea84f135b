import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useTranslation } from "@/localization/useTranslation";

/** Asked before every check, because the selfie video is biometric data. */
export function ConsentSheet({
    onConsent,
    onClose,
}: {
    onConsent: () => void;
    onClose: () => void;
}) {
    const { t } = useTranslation();
    return (
        <ConfirmSheet
            title={t("account.verification.consentTitle")}
            message={t("account.verification.consentMessage")}
            confirmLabel={t("account.verification.consent")}
            cancelLabel={t("account.verification.notNow")}
            onConfirm={onConsent}
            onClose={onClose}
        />
    );
}
