import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";

export function SafetyScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header title={t("common.tabs.safety")} hasEmergencyButton />
            }
        >
            {null}
        </Page>
    );
}
