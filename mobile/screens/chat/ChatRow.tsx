import type { ChatMessage, ChatSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatDay, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { selectDraft } from "@/store/chat/draftsSlice";
import { selectChatOutbox } from "@/store/chat/outboxSlice";
import { useAppSelector } from "@/store/hooks";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import { memo } from "react";
import { View } from "react-native";
import { hasSameChat } from "./hasSameChat";

export type StartedChat = ChatSummary & { lastMessage: ChatMessage };

const maxShownCount = 99;

/** An unsent message outranks an unread one, which outranks a draft. */
function usePreviewText({
    id,
    partner,
    lastMessage,
    unreadCount,
}: StartedChat): string {
    const { t } = useTranslation();
    const draft = useAppSelector((state) => selectDraft(state, id).trim());
    const unsentText = useAppSelector(
        (state) =>
            selectChatOutbox(state, id).find(
                ({ status }) => status !== "sending",
            )?.text,
    );
    if (unsentText !== undefined) {
        return t("chat.list.unsent", { text: unsentText });
    }
    if (draft !== "" && unreadCount === 0) {
        return t("chat.list.draft", { text: draft });
    }
    return lastMessage.senderId === partner.id
        ? lastMessage.text
        : t("chat.list.ownMessage", { text: lastMessage.text });
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: StartedChat }) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    const { id, partner, lastMessage, unreadCount } = chat;
    const previewText = usePreviewText(chat).replace(/\s+/g, " ");
    const isUnread = unreadCount > 0;
    const shownCount =
        unreadCount > maxShownCount ? `${maxShownCount}+` : unreadCount;
    const time = isToday(lastMessage.sentAt)
        ? formatTime(lastMessage.sentAt)
        : formatDay(lastMessage.sentAt, locale);
    const unreadLabel = isUnread && t("common.unread", { count: shownCount });
    return (
        <Touchable
            label={[partner.displayName, unreadLabel, previewText, time]
                .filter(Boolean)
                .join(", ")}
            onPress={() => navigation.navigate("Chat", { connectionId: id })}
            style={styles.row}
        >
            <Avatar
                name={partner.displayName}
                photoUrl={partner.photoUrl}
                size={56}
            />
            <View style={styles.text}>
                <View style={styles.line}>
                    <Text
                        variant="button"
                        numberOfLines={1}
                        style={styles.fill}
                    >
                        {partner.displayName}
                    </Text>
                    <Text
                        variant={isUnread ? "captionStrong" : "caption"}
                        color={isUnread ? "primary" : "textMuted"}
                    >
                        {time}
                    </Text>
                </View>
                <View style={styles.line}>
                    <Text
                        variant={isUnread ? "bodyStrong" : "body"}
                        color={isUnread ? "text" : "textMuted"}
                        numberOfLines={1}
                        style={styles.fill}
                    >
                        {previewText}
                    </Text>
                    {isUnread && (
                        <View
                            style={[
                                styles.count,
                                hasLargeText && styles.largeCount,
                            ]}
                        >
                            <Text variant="captionStrong" color="onPrimary">
                                {shownCount}
                            </Text>
                        </View>
                    )}
                </View>
            </View>
        </Touchable>
    );
}, hasSameChat);

const useStyles = createThemedStyles((colors) => ({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: {
        flex: 1,
        gap: 3,
        paddingVertical: spacing.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    fill: { flex: 1 },
    largeCount: { minWidth: 36 },
    count: {
        minWidth: 22,
        alignItems: "center",
        paddingHorizontal: 6,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
}));
