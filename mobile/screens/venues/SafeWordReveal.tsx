import { useGetVenueSafeWordQuery } from "@/api/generated";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Icon } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { createThemedStyles, radii, spacing, useColors } from "@/theme";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

interface SafeWordRevealProps {
    venueId: string;
    /** Avoids the request, so that the word also shows offline. */
    cachedSafeWord?: string;
    /** Pass it when the screen shows another place. */
    venueName?: string;
}

/** A row that shows the safe word on a tap. It hides the word again when the app leaves the foreground. */
export function SafeWordReveal({
    venueId,
    cachedSafeWord,
    venueName,
}: SafeWordRevealProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const spinnerColor = useColors().primary;
    const [isRevealed, setIsRevealed] = useState(false);
    const isForeground = useAppSelector(selectIsForeground);
    if (isRevealed && !isForeground) {
        setIsRevealed(false);
    }
    const { currentData, error, isFetching, refetch } =
        useGetVenueSafeWordQuery(
            { id: venueId },
            { skip: !isRevealed || cachedSafeWord !== undefined },
        );
    const safeWord = cachedSafeWord ?? currentData?.safeWord;

    function renderContent() {
        if (safeWord !== undefined) {
            return (
                <View style={styles.word}>
                    <Text variant="heading" color="primary" isCentered>
                        {safeWord}
                    </Text>
                    <Text variant="caption" isCentered>
                        {t("venues.safeWord.usage")}
                    </Text>
                </View>
            );
        }
        return error && !isFetching ? (
            <ErrorBanner error={error} onRetry={refetch} />
        ) : (
            <ActivityIndicator
                aria-label={t("common.loading")}
                color={spinnerColor}
            />
        );
    }

    return (
        <View>
            <ListRow
                icon="storefront"
                title={
                    venueName === undefined
                        ? t("venues.safeWord.rowTitle")
                        : t("venues.safeWord.namedRowTitle", {
                              name: venueName,
                          })
                }
                subtitle={t(
                    isRevealed
                        ? "venues.safeWord.hide"
                        : "venues.safeWord.show",
                )}
                trailing={
                    <Icon
                        name={isRevealed ? "visibility-off" : "visibility"}
                        color="textMuted"
                    />
                }
                onPress={() => setIsRevealed(!isRevealed)}
            />
            {isRevealed && (
                <View style={styles.content}>{renderContent()}</View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { paddingBottom: spacing.lg },
    word: {
        gap: spacing.xs,
        padding: spacing.lg,
        borderRadius: radii.input,
        backgroundColor: colors.primaryContainer,
    },
}));
