import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";

export function DiscoverScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header title={t("common.tabs.discover")} hasEmergencyButton />
            }
        >
            {null}
        </Page>
    );
}
