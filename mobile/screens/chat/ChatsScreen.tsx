import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";

export function ChatsScreen() {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header title={t("common.tabs.chats")} hasEmergencyButton />
            }
        >
            {null}
        </Page>
    );
}
