import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";

export function VenuesScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header title={t("common.tabs.venues")} hasEmergencyButton />
            }
        >
            {null}
        </Page>
    );
}
