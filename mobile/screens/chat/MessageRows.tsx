import { Button } from "@/components/Button/Button";
import { MessageBubble } from "@/components/MessageBubble/MessageBubble";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDayAndTime, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { messageDiscarded, messageRetried } from "@/store/chat/outboxSlice";
import { useAppDispatch } from "@/store/hooks";
import { spacing } from "@/theme";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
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
            style={styles.separator}
        >
            {isNewDay ? formatDayAndTime(time, locale) : formatTime(time)}
        </Text>
    );
});

interface MessageRowProps {
    text: string;
    time: number;
    isOwn: boolean;
    isUnsent: boolean;
    partnerName: string;
}

export const MessageRow = memo(function MessageRow({
    text,
    time,
    isOwn,
    isUnsent,
    partnerName,
}: MessageRowProps) {
    const { t } = useTranslation();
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
        <MessageBubble
            text={text}
            label={label}
            isOwn={isOwn}
            isUnsent={isUnsent}
        />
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

const styles = StyleSheet.create({
    separator: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
    note: { paddingTop: spacing.xs, textAlign: "right" },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        marginRight: -14,
    },
});
