import { Badge } from "@/components/Badge/Badge";
import { Card } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { VenueIllustration } from "@/components/VenueIllustration/VenueIllustration";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { formatOpenState, formatVenueSummary } from "./venueFormat";
import type { ListedVenue } from "./venueSearch";

interface VenueCardProps {
    venue: ListedVenue;
    onExplainSafeWord: () => void;
}

const illustrationSize = 56;

export function VenueCard({ venue, onExplainSafeWord }: VenueCardProps) {
    const { t, locale } = useTranslation();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    const summary = formatVenueSummary(venue, t, locale);
    const openState = formatOpenState(venue, t);
    return (
        <Card style={styles.card}>
            <Touchable
                label={`${venue.name}, ${summary}, ${openState}`}
                style={styles.row}
                onPress={() =>
                    navigation.navigate("VenueDetail", { venueId: venue.id })
                }
            >
                {!hasLargeText && (
                    <VenueIllustration
                        category={venue.category}
                        size={illustrationSize}
                    />
                )}
                <View style={styles.text}>
                    <Text variant="button">{venue.name}</Text>
                    <Text variant="caption" color="textMuted">
                        {summary}
                    </Text>
                    <Text
                        variant="captionStrong"
                        color={venue.isOpen ? "primary" : "textMuted"}
                    >
                        {openState}
                    </Text>
                </View>
                <Icon name="chevron-right" color="textMuted" />
            </Touchable>
            {venue.safeWordSupported && (
                <Touchable
                    label={t("venues.safeWord.explainBadge")}
                    style={[
                        styles.badge,
                        hasLargeText ? styles.largeBadge : styles.indentedBadge,
                    ]}
                    onPress={onExplainSafeWord}
                >
                    <Badge
                        icon="info-outline"
                        label={t("venues.safeWord.badge")}
                    />
                </Touchable>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: 14,
    },
    text: { flex: 1, gap: 2 },
    badge: {
        alignSelf: "flex-start",
        justifyContent: "center",
        marginTop: -spacing.md,
        marginBottom: spacing.xs,
        marginLeft: 14,
        marginRight: spacing.sm,
    },
    largeBadge: { marginTop: 0, marginBottom: 14 },
    indentedBadge: { marginLeft: 14 + illustrationSize + spacing.md },
});
