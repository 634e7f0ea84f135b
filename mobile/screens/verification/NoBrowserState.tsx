import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";

export function NoBrowserState() {
    const { t } = useTranslation();
    const title = t("account.verification.noBrowserTitle");
    useAnnouncement(title);
    return (
        <StateView
            icon="public-off"
            title={title}
            message={t("account.verification.noBrowserMessage")}
        />
    );
}
