import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";

/** Returns a function that opens a URL in another app, and shows `failureMessage` when none handles it. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
    const { links } = useServices();
    const { t } = useTranslation();
    const showToast = useToast();
    return (url, failureMessage = t("common.linkFailed")) => {
        links.openUrl(url).catch(() => showToast(failureMessage));
    };
}
