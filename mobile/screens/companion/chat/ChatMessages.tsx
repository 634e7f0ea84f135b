import type { CompanionMessage } from "@/api/generated";
import { MessageBubble } from "@/components/MessageBubble/MessageBubble";
import { MonaAvatar } from "@/components/MonaAvatar/MonaAvatar";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, spacing } from "@/theme";
import { useRef } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { findReply } from "../conversation/conversationState";
import { FailureGuidance } from "../conversation/FailureGuidance";
import type { Conversation } from "../conversation/useConversation";
import { Suggestions } from "./Suggestions";
import { ThinkingNote } from "./ThinkingNote";

/** How much of the member's last message stays in view above a long reply. */
const visibleQuestionHeight = 80;

export function ChatMessages({ conversation }: { conversation: Conversation }) {
    const { messages, isReplying, failure, topic } = conversation;
    const { t } = useTranslation();
    const styles = useStyles();
    const reply = findReply(messages);
    const scrollView = useRef<ScrollView>(null);
    const replyOffset = useRef(0);
    useAnnouncement(isReplying ? undefined : reply?.text);

    // Scrolling to the end would push a partial reply out of view under the guidance.
    const scrollToReply = () =>
        scrollView.current?.scrollTo({ y: replyOffset.current });

    function handleQuestionLayout({
        nativeEvent: { layout },
    }: LayoutChangeEvent) {
        replyOffset.current =
            layout.y + Math.max(layout.height - visibleQuestionHeight, 0);
        scrollToReply();
    }

    return (
        <ScrollView
            ref={scrollView}
            style={styles.list}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={scrollToReply}
            onLayout={scrollToReply}
        >
            <View style={styles.intro}>
                <MonaAvatar size={72} />
                <Text variant="caption" color="textMuted" isCentered>
                    {t("companion.chat.privacy")}
                </Text>
            </View>
            <ChatMessage
                author="companion"
                text={t(
                    topic
                        ? "companion.chat.topicGreeting"
                        : "companion.chat.greeting",
                )}
            />
            {messages.map((message, index) => (
                <View
                    key={index}
                    onLayout={
                        message.author === "member"
                            ? handleQuestionLayout
                            : undefined
                    }
                >
                    <ChatMessage {...message} />
                </View>
            ))}
            {isReplying && !reply && <ThinkingNote />}
            {messages.length === 0 && !topic && (
                <Suggestions onSend={conversation.sendMessage} />
            )}
            {failure && !isReplying && (
                <View style={styles.guidance}>
                    <FailureGuidance conversation={conversation} />
                </View>
            )}
        </ScrollView>
    );
}

function ChatMessage({ author, text }: CompanionMessage) {
    const { t } = useTranslation();
    return (
        <MessageBubble
            text={text.trimEnd()}
            label={t(`companion.lines.${author}`, { text })}
            isOwn={author === "member"}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    list: {
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    content: {
        gap: spacing.xs,
        paddingHorizontal: spacing.page,
        paddingBottom: spacing.md,
    },
    intro: {
        alignItems: "center",
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    guidance: { gap: spacing.md, paddingTop: spacing.md },
}));
