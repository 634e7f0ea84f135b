import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { CoupleIllustration } from "@/components/Portrait/CoupleIllustration";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useTranslation } from "@/localization/useTranslation";
import { LockedState } from "@/screens/verification/LockedState";
import { useNavigation } from "@react-navigation/native";
import { ChatList } from "./ChatList";
import { useChatList } from "./useChatList";

export function ChatsScreen() {
    const { t } = useTranslation();
    const isLocked = useIsLocked();
    const list = useChatList();
    const header = <Header title={t("common.tabs.chats")} hasEmergencyButton />;

    if (isLocked) {
        return (
            <Page header={header}>
                <LockedState />
            </Page>
        );
    }
    if (!list.data?.length) {
        return (
            <Page header={header} onRefresh={list.refetch}>
                <QueryView query={list} skeletonHeights={[96, 72, 72, 72]}>
                    {() => <NoConnections />}
                </QueryView>
            </Page>
        );
    }
    return (
        <Page header={header} isScrollable={false}>
            <ChatList
                chats={list.data}
                isOutdated={list.isError}
                onRefresh={list.refetch}
                onEndReached={list.loadNextPage}
            />
        </Page>
    );
}

function NoConnections() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <StateView
            illustration={<CoupleIllustration />}
            title={t("chat.list.emptyTitle")}
            message={t("chat.list.emptyMessage")}
        >
            <Button
                label={t("chat.list.discover")}
                onPress={() =>
                    navigation.navigate("Tabs", { screen: "Discover" })
                }
            />
        </StateView>
    );
}
