import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";

interface ErrorBannerProps {
    error: unknown;
    onRetry?: () => void;
}

/** Shows a failed request beside the input that caused it. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
    const { t } = useTranslation();
    if (!error) {
        return null;
    }
    return (
        <Banner
            tone="danger"
            message={getErrorMessage(error, t)}
            action={onRetry && { label: t("common.retry"), onPress: onRetry }}
        />
    );
}
