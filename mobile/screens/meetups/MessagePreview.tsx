import type { MeetupMessage } from "@/api/generated";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";

interface MessagePreviewProps {
    query: {
        currentData?: MeetupMessage;
        error?: unknown;
        isFetching: boolean;
        refetch: () => unknown;
    };
}

/** The server's text for the current input. It never shows the text of an earlier input. */
export function MessagePreview({ query }: MessagePreviewProps) {
    const { t } = useTranslation();
    const styles = useStyles();

    function renderMessage() {
        if (query.currentData) {
            return (
                <View style={styles.bubble}>
                    <Text variant="label">{query.currentData.text}</Text>
                </View>
            );
        }
        return query.error && !query.isFetching ? (
            <ErrorBanner error={query.error} onRetry={query.refetch} />
        ) : (
            <Skeleton heights={[140]} />
        );
    }

    return (
        <View style={styles.preview}>
            <Text variant="labelStrong">{t("meetups.planner.preview")}</Text>
            {renderMessage()}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    preview: { gap: 6 },
    bubble: {
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        borderBottomLeftRadius: spacing.xs,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.primaryContainer,
    },
}));
