import { useTranslation } from "@/localization/useTranslation";
import { useOpenUrl } from "./useOpenUrl";

/** Returns a function that opens the mail app, or shows the address when none is installed. */
export function useComposeEmail(): (email: string) => void {
    const { t } = useTranslation();
    const openUrl = useOpenUrl();
    return (email) =>
        openUrl(
            `mailto:${email}`,
            t("account.settings.noMailApp", { operatorEmail: email }),
        );
}
