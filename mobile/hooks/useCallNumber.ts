import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";

export const emergencyNumber = "112";

/** Returns a function that opens the dialler. Numbers are dialled as written, because E.164 breaks short numbers. */
export function useCallNumber(): (phone: string) => void {
    const { links } = useServices();
    const { t } = useTranslation();
    const showToast = useToast();
    return (phone) => {
        links
            .openUrl(`tel:${phone.replaceAll(" ", "")}`)
            .catch(() => showToast(t("common.callFailed", { phone })));
    };
}
