import { ListRow } from "@/components/ListRow/ListRow";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";

export function ContactRow({ operatorEmail }: { operatorEmail: string }) {
    const { t } = useTranslation();
    const { links } = useServices();
    const showToast = useToast();
    const openMailApp = () =>
        links
            .openUrl(`mailto:${operatorEmail}`)
            .catch(() =>
                showToast(t("account.settings.noMailApp", { operatorEmail })),
            );
    return (
        <ListRow
            icon="mail-outline"
            title={t("account.settings.contact")}
            subtitle={operatorEmail}
            onPress={openMailApp}
        />
    );
}
