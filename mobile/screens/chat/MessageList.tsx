import type { ChatMessage, MemberSummary } from "@/api/generated";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { IconButton } from "@/components/IconButton/IconButton";
import { useTranslation } from "@/localization/useTranslation";
import { ChatMeetupCards } from "@/screens/meetups/ChatMeetupCards";
import { selectChatOutbox } from "@/store/chat/outboxSlice";
import { useAppSelector } from "@/store/hooks";
import { createThemedStyles, spacing } from "@/theme";
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { ChatIntro } from "./ChatIntro";
import { MessagesSkeleton } from "./ChatSkeletons";
import { DeliveryNote, MessageRow, TimeSeparator } from "./MessageRows";
import { buildThreadRows, type ThreadRow } from "./threadRows";
import { useEarlierMessages } from "./useEarlierMessages";
import { useMeetupsSequence } from "./useMeetupsSequence";
import { useMessageAnnouncement } from "./useMessageAnnouncement";

/** Within this distance of the end, in points, the list follows new messages. */
const followDistance = 160;
const positionOptions = {
    minIndexForVisible: 0,
    autoscrollToTopThreshold: followDistance,
};

const MeetupCards = memo(ChatMeetupCards);

interface MessageListProps {
    chatId: string;
    partner: MemberSummary;
    messages: ChatMessage[];
}

/** An inverted FlatList stays at its end when the keyboard opens or history loads; FlashList 2.0 cannot invert. */
export function MessageList({ chatId, partner, messages }: MessageListProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const listRef = useRef<FlatList<ThreadRow>>(null);
    const [isScrolledUp, setIsScrolledUp] = useState(false);
    const outbox = useAppSelector((state) => selectChatOutbox(state, chatId));
    const history = useEarlierMessages(chatId, messages[0]?.sequence ?? 1);
    const meetupsSequence = useMeetupsSequence(messages.at(-1)?.sequence ?? 0);
    useMessageAnnouncement(partner);
    const rows = useMemo(
        () =>
            buildThreadRows({
                messages,
                outbox,
                partnerId: partner.id,
                meetupsSequence,
            }).reverse(),
        [messages, outbox, partner.id, meetupsSequence],
    );

    const scrollToLatest = useCallback(
        () => listRef.current?.scrollToOffset({ offset: 0 }),
        [],
    );
    const lastQueuedId = outbox.at(-1)?.id;
    useEffect(() => {
        if (lastQueuedId) {
            scrollToLatest();
        }
    }, [lastQueuedId, scrollToLatest]);

    const renderRow = useCallback(
        ({ item: { key, ...row } }: { item: ThreadRow }) => {
            switch (row.kind) {
                case "separator":
                    return <TimeSeparator {...row} />;
                case "message":
                    return (
                        <MessageRow
                            {...row}
                            partnerName={partner.displayName}
                        />
                    );
                case "delivery":
                    return <DeliveryNote {...row} />;
                case "meetups":
                    return <MeetupCards connectionId={chatId} />;
            }
        },
        [chatId, partner.displayName],
    );

    const historyState = history.error ? (
        <ErrorBanner error={history.error} onRetry={history.retry} />
    ) : (
        <MessagesSkeleton />
    );
    return (
        <View style={styles.list}>
            <FlatList
                ref={listRef}
                testID="message-list"
                inverted
                data={rows}
                renderItem={renderRow}
                initialNumToRender={20}
                onEndReached={history.loadEarlier}
                onEndReachedThreshold={1}
                onScroll={({ nativeEvent }) =>
                    setIsScrolledUp(
                        nativeEvent.contentOffset.y > followDistance,
                    )
                }
                maintainVisibleContentPosition={positionOptions}
                // Android cannot select text in a list that clips its subviews.
                removeClippedSubviews={false}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                ListFooterComponent={
                    history.hasEarlier ? (
                        historyState
                    ) : (
                        <ChatIntro partner={partner} />
                    )
                }
                ListFooterComponentStyle={styles.start}
            />
            {isScrolledUp && (
                <View style={styles.latestButton}>
                    <IconButton
                        icon="arrow-downward"
                        color="primary"
                        fill="primaryContainer"
                        label={t("chat.thread.showLatest")}
                        onPress={scrollToLatest}
                    />
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    list: { flex: 1, borderTopWidth: 1, borderTopColor: colors.divider },
    content: {
        flexGrow: 1,
        paddingHorizontal: spacing.page,
        paddingVertical: spacing.md,
    },
    start: { flexGrow: 1, justifyContent: "center" },
    latestButton: {
        position: "absolute",
        bottom: spacing.md,
        alignSelf: "center",
    },
}));
