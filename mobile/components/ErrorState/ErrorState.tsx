import { getErrorMessage, isConnectionError } from "@/api/errors";
import { Button } from "@/components/Button/Button";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
    const { t } = useTranslation();
    const isOffline = isConnectionError(error);
    return (
        <StateView
            icon={isOffline ? "cloud-off" : "error-outline"}
            title={t(isOffline ? "common.offlineTitle" : "common.errorTitle")}
            message={getErrorMessage(error, t)}
        >
            <Button
                label={t("common.retry")}
                icon="refresh"
                onPress={onRetry}
            />
        </StateView>
    );
}
