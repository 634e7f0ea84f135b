import { useTranslation } from "@/localization/useTranslation";
import { useOpenUrl } from "./useOpenUrl";

export const emergencyNumber = "112";

/** Returns a function that opens the dialler. Numbers are dialled as written, because E.164 breaks short numbers. */
export function useCallNumber(): (phone: string) => void {
    const { t } = useTranslation();
    const openUrl = useOpenUrl();
    return (phone) =>
        openUrl(
            `tel:${phone.replaceAll(" ", "")}`,
            t("common.callFailed", { phone }),
        );
}
