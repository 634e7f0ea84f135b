import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import { VisibilitySettings } from "../profile/VisibilitySettings";

export function VisibilityScreen() {
    const { t } = useTranslation();
    const isVerified = useIsVerified();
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
                {t(
                    isVerified
                        ? "account.settings.visibilityDescription"
                        : "account.settings.visibilityUnverified",
                )}
            </Text>
            <VisibilitySettings />
        </Page>
    );
}
