import type { EvidenceMessage } from "@/api/generated";
import { useEvidenceMessagesInfiniteQuery } from "@/api/moderationPages";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { Text } from "@/components/Text/Text";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";

export function EvidenceMessages({
    reportId,
    memberName,
}: {
    reportId: string;
    memberName: string;
}) {
    const { t } = useTranslation();
    const {
        data,
        error,
        isLoading,
        isFetching,
        hasNextPage,
        fetchNextPage,
        refetch,
    } = useEvidenceMessagesInfiniteQuery({ reportId });
    const messages = data?.pages.flatMap((page) => page.items).reverse();
    return (
        <>
            {isLoading && <Skeleton heights={[60, 60]} />}
            <ErrorBanner error={error} onRetry={() => void refetch()} />
            {hasNextPage && (
                <Button
                    variant="tonal"
                    isCompact
                    isLoading={isFetching}
                    label={t("moderation.detail.showEarlier")}
                    onPress={() => void fetchNextPage()}
                />
            )}
            {messages?.length === 0 && (
                <Text color="textMuted">
                    {t("moderation.detail.noMessages")}
                </Text>
            )}
            {messages?.map((message) => (
                <MessageBubble
                    key={message.id}
                    message={message}
                    memberName={memberName}
                />
            ))}
        </>
    );
}

function MessageBubble({
    message,
    memberName,
}: {
    message: EvidenceMessage;
    memberName: string;
}) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const senderName = message.isFromReportedMember
        ? memberName
        : t("moderation.detail.reporter");
    return (
        <View
            style={[
                styles.bubble,
                message.isFromReportedMember
                    ? styles.fromMember
                    : styles.fromReporter,
            ]}
        >
            <Text variant="captionStrong" color="textMuted">
                {senderName} · {formatDayAndTime(message.sentAt, locale)}
            </Text>
            <Text selectable>{message.text}</Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bubble: {
        maxWidth: "88%",
        gap: 2,
        padding: spacing.md,
        borderRadius: radii.card,
    },
    fromMember: {
        alignSelf: "flex-start",
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    fromReporter: {
        alignSelf: "flex-end",
        backgroundColor: colors.primaryContainer,
    },
}));
