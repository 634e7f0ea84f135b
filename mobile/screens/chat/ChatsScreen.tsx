import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useTranslation } from "@/localization/useTranslation";
import { LockedState } from "@/screens/verification/LockedState";
import { ChatList } from "./ChatList";

export function ChatsScreen() {
    const { t } = useTranslation();
    const isLocked = useIsLocked();
    return (
        <Page
            header={
                <Header title={t("common.tabs.chats")} hasEmergencyButton />
            }
            isScrollable={isLocked}
        >
            {isLocked ? <LockedState /> : <ChatList />}
        </Page>
    );
}
