import { ListRow } from "@/components/ListRow/ListRow";
import { useComposeEmail } from "@/hooks/useComposeEmail";
import { useTranslation } from "@/localization/useTranslation";

export function ContactRow({ operatorEmail }: { operatorEmail: string }) {
    const { t } = useTranslation();
    const composeEmail = useComposeEmail();
    return (
        <ListRow
            icon="mail-outline"
            title={t("account.settings.contact")}
            subtitle={operatorEmail}
            onPress={() => composeEmail(operatorEmail)}
        />
    );
}
