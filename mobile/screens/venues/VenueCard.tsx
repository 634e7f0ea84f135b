import { Badge } from "@/components/Badge/Badge";
import { Card } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import {
    categoryIcons,
    formatOpenState,
    formatVenueSummary,
} from "./venueFormat";
import type { ListedVenue } from "./venueSearch";

interface VenueCardProps {
    venue: ListedVenue;
    onExplainSafeWord: () => void;
}

const iconTileSize = 52;

export function VenueCard({ venue, onExplainSafeWord }: VenueCardProps) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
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
                <IconTile
                    icon={categoryIcons[venue.category]}
                    size={iconTileSize}
                />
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
                    style={styles.badge}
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

const useStyles = createThemedStyles((colors) => ({
    // The border separates the card from the dark map.
    card: { gap: 0, padding: 0, borderWidth: 1, borderColor: colors.divider },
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
        marginTop: -spacing.lg,
        marginBottom: spacing.xs,
        marginLeft: 14 + iconTileSize + spacing.md,
        marginRight: spacing.sm,
    },
}));
