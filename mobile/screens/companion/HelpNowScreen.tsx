import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Card } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { HelplineList } from "@/screens/safety/HelplineList";
import { QuickTopics } from "./guidance/QuickTopics";

/** Works in every account stage, and offline. */
export function HelpNowScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header hasBackButton title={t("companion.helpNow.title")} />
            }
        >
            <Card>
                <Text variant="heading">
                    {t("companion.helpNow.dangerTitle")}
                </Text>
                <Call112Button />
                <Text variant="caption" color="textMuted">
                    {t("companion.helpNow.dangerText")}
                </Text>
            </Card>
            <Section title={t("companion.helpNow.guidance")}>
                <QuickTopics isUrgentFirst />
            </Section>
            <Section title={t("companion.topic.helplines")}>
                <HelplineList />
            </Section>
        </Page>
    );
}
