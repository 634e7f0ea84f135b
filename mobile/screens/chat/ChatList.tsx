import type { ChatSummary } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { NotificationPrompt } from "@/components/NotificationPrompt/NotificationPrompt";
import { Text } from "@/components/Text/Text";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { FlashList } from "@shopify/flash-list";
import { RefreshControl, StyleSheet, View } from "react-native";
import { ChatRow, type StartedChat } from "./ChatRow";
import { NewConnections } from "./NewConnections";

interface ChatListProps {
    chats: ChatSummary[];
    isOutdated: boolean;
    onRefresh: () => unknown;
    onEndReached: () => void;
}

const isStarted = (chat: ChatSummary): chat is StartedChat =>
    chat.lastMessage !== undefined;
const renderChat = ({ item }: { item: StartedChat }) => <ChatRow chat={item} />;

export function ChatList({
    chats,
    isOutdated,
    onRefresh,
    onEndReached,
}: ChatListProps) {
    const { t } = useTranslation();
    const refreshControlProps = useRefreshControl(onRefresh);
    const newChats = chats.filter((chat) => !isStarted(chat));
    return (
        <FlashList
            data={chats.filter(isStarted)}
            renderItem={renderChat}
            keyExtractor={({ id }) => id}
            onEndReached={onEndReached}
            // A chat that moves to the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...refreshControlProps} />}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <View style={styles.header}>
                    {isOutdated ? (
                        <Banner
                            tone="warning"
                            icon="cloud-off"
                            message={t("chat.list.outdated")}
                            action={{
                                label: t("common.retry"),
                                onPress: onRefresh,
                            }}
                        />
                    ) : (
                        <NotificationPrompt message={t("chat.push.prompt")} />
                    )}
                    {newChats.length > 0 && (
                        <NewConnections
                            chats={newChats}
                            onEndReached={onEndReached}
                        />
                    )}
                    <Text variant="section">{t("chat.list.messages")}</Text>
                </View>
            }
            ListEmptyComponent={
                <Text color="textMuted">{t("chat.list.noMessages")}</Text>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
    header: {
        gap: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xs,
    },
});
