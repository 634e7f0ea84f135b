import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { HelplineList } from "./HelplineList";

export function HelplinesScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header
                    title={t("safety.helplines.title")}
                    hasBackButton
                    hasEmergencyButton
                />
            }
        >
            <Text color="textMuted">{t("safety.helplines.intro")}</Text>
            <HelplineList />
        </Page>
    );
}
