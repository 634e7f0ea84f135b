import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { VisibilitySettings } from "../profile/VisibilitySettings";

export function VisibilityScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    title={t("account.settings.visibility")}
                />
            }
        >
            <Text color="textMuted">
                {t("account.settings.visibilityDescription")}
            </Text>
            <VisibilitySettings />
        </Page>
    );
}
