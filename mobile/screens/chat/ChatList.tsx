import { chatPagesApi } from "@/api/chatPages";
import type { ChatSummary } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { NotificationPrompt } from "@/components/NotificationPrompt/NotificationPrompt";
import { PagedList } from "@/components/PagedList/PagedList";
import { CoupleIllustration } from "@/components/Portrait/CoupleIllustration";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import { selectFirstChatPage } from "@/store/chat/listSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ChatRow, type StartedChat } from "./ChatRow";
import { ChatListSkeleton } from "./ChatSkeletons";
import { NewConnections } from "./NewConnections";

/** The only row while every connection is new. */
const hintRow = { id: "hint" };

const isStarted = (chat: ChatSummary): chat is StartedChat =>
    chat.lastMessage !== undefined;

/** Shows the stored first page until the server answers. */
export function ChatList() {
    const { t } = useTranslation();
    const storedPage = useAppSelector(selectFirstChatPage);
    const query = chatPagesApi.useListChatPagesInfiniteQuery();
    const chats =
        query.data?.pages.flatMap(({ items }) => items) ??
        storedPage?.items ??
        [];
    const newChats = chats.filter((chat) => !isStarted(chat));
    const startedChats = chats.filter(isStarted);
    const hasOnlyNewChats = newChats.length > 0 && startedChats.length === 0;
    // A failed refresh is shown above the rows, since their previews and unread counts may be outdated.
    const hasRefreshError =
        query.error !== undefined &&
        chats.length > 0 &&
        !query.isFetchNextPageError;
    if (chats.length === 0 && query.isLoading) {
        return <ChatListSkeleton />;
    }
    return (
        <PagedList<StartedChat | typeof hintRow>
            query={hasRefreshError ? { ...query, error: undefined } : query}
            items={hasOnlyNewChats ? [hintRow] : startedChats}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) =>
                "partner" in item ? (
                    <ChatRow chat={item} />
                ) : (
                    <StateView
                        icon="forum"
                        title={t("chat.list.noMessagesTitle")}
                        message={t("chat.list.noMessages")}
                    />
                )
            }
            skeletonHeights={[72, 72]}
            emptyState={<NoConnections />}
            ListHeaderComponent={
                <View style={styles.header}>
                    {hasRefreshError ? (
                        <Banner
                            tone="warning"
                            icon="cloud-off"
                            message={t("chat.list.outdated")}
                            action={{
                                label: t("chat.list.reload"),
                                onPress: query.refetch,
                            }}
                        />
                    ) : (
                        <NotificationPrompt message={t("chat.push.prompt")} />
                    )}
                    {newChats.length > 0 && (
                        <NewConnections
                            chats={newChats}
                            onEndReached={() =>
                                query.hasNextPage && query.fetchNextPage()
                            }
                        />
                    )}
                    {!hasOnlyNewChats && (
                        <Text variant="section">{t("chat.list.messages")}</Text>
                    )}
                </View>
            }
        />
    );
}

function NoConnections() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isVerified = useIsVerified();
    return (
        <StateView
            illustration={<CoupleIllustration />}
            title={t("chat.list.emptyTitle")}
            message={t(
                isVerified
                    ? "chat.list.emptyMessage"
                    : "chat.list.trialMessage",
            )}
        >
            {!isVerified && (
                <Button
                    label={t("account.trial.verify")}
                    onPress={() => navigation.navigate("Verification")}
                />
            )}
            <Button
                variant={isVerified ? "primary" : "text"}
                label={t("chat.list.discover")}
                onPress={() =>
                    navigation.navigate("Tabs", { screen: "Discover" })
                }
            />
        </StateView>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.lg, paddingBottom: spacing.xs },
});
