import { Button } from "@/components/Button/Button";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDayAndTime, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { messageDiscarded, messageRetried } from "@/store/chat/outboxSlice";
import { useAppDispatch } from "@/store/hooks";
import { createThemedStyles, spacing } from "@/theme";
import { memo } from "react";
import { View } from "react-native";
import type { DeliveryStatus } from "./threadRows";

export const TimeSeparator = memo(function TimeSeparator({
    time,
    isNewDay,
}: {
    time: number;
    isNewDay: boolean;
}) {
    const { locale } = useTranslation();
    return (
        <Text
            variant="caption"
            color="textMuted"
            isCentered
            style={useStyles().separator}
        >
            {isNewDay ? formatDayAndTime(time, locale) : formatTime(time)}
        </Text>
    );
});

interface MessageBubbleProps {
    text: string;
    time: number;
    isOwn: boolean;
    isUnsent: boolean;
    partnerName: string;
}

export const MessageBubble = memo(function MessageBubble({
    text,
    time,
    isOwn,
    isUnsent,
    partnerName,
}: MessageBubbleProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const label = t(
        isOwn
            ? "chat.thread.ownMessageLabel"
            : "chat.thread.partnerMessageLabel",
        {
            name: partnerName,
            time: formatTime(time),
            text,
        },
    );
    return (
        <View
            style={[
                styles.bubble,
                isOwn ? styles.ownBubble : styles.partnerBubble,
                isUnsent && styles.unsentBubble,
            ]}
        >
            <Text
                selectable
                aria-label={label}
                color={isOwn && !isUnsent ? "onPrimary" : "text"}
            >
                {text}
            </Text>
        </View>
    );
});

interface DeliveryNoteProps {
    messageId: string;
    time: number;
    status: DeliveryStatus;
}

export const DeliveryNote = memo(function DeliveryNote({
    messageId,
    time,
    status,
}: DeliveryNoteProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const note = t(`chat.thread.${status}`, { time: formatTime(time) });
    const isUnsent = status === "waiting" || status === "refused";
    useAnnouncement(isUnsent ? note : undefined);
    return (
        <View>
            <Text
                variant="caption"
                color={status === "refused" ? "dangerText" : "textMuted"}
                style={styles.note}
            >
                {note}
            </Text>
            {isUnsent && (
                <View style={styles.actions}>
                    <Button
                        isCompact
                        variant="muted"
                        label={t("chat.thread.discard")}
                        onPress={() => dispatch(messageDiscarded(messageId))}
                    />
                    <Button
                        isCompact
                        variant="text"
                        icon="refresh"
                        label={t("common.retry")}
                        onPress={() => dispatch(messageRetried(messageId))}
                    />
                </View>
            )}
        </View>
    );
});

const bubbleRadius = 20;
const tailRadius = 6;

const useStyles = createThemedStyles((colors) => ({
    separator: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
    bubble: {
        maxWidth: "80%",
        marginTop: 6,
        paddingHorizontal: 14,
        paddingVertical: 9,
        borderWidth: 1,
        borderRadius: bubbleRadius,
    },
    partnerBubble: {
        alignSelf: "flex-start",
        borderBottomLeftRadius: tailRadius,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    ownBubble: {
        alignSelf: "flex-end",
        borderBottomRightRadius: tailRadius,
        borderColor: colors.primary,
        backgroundColor: colors.primary,
    },
    unsentBubble: {
        borderColor: colors.inputBorder,
        backgroundColor: colors.primaryContainer,
    },
    note: { paddingTop: spacing.xs, textAlign: "right" },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        marginRight: -14,
    },
}));
