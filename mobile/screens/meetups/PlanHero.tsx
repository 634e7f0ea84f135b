import { Avatar } from "@/components/Avatar/Avatar";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { brandGradient, radii, spacing, ThemeScope } from "@/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

// The gradient's last colour is too light for white text.
const [topColor, bottomColor] = brandGradient;

interface PlanHeroProps {
    badge: ReactNode;
    person?: { name: string; photoUrl?: string };
    startsAt: string;
    placeName: string;
    placeDetails?: string;
    isCancelled: boolean;
    children?: ReactNode;
}

/** The time and place of a plan, on the brand gradient. */
export function PlanHero({
    badge,
    person,
    startsAt,
    placeName,
    placeDetails,
    isCancelled,
    children,
}: PlanHeroProps) {
    const { locale } = useTranslation();
    const hasLargeText = useHasLargeText();
    return (
        <ThemeScope palette="brand">
            <LinearGradient
                colors={[topColor, bottomColor]}
                style={styles.hero}
            >
                <View style={styles.topRow}>
                    {person && !hasLargeText && (
                        <Avatar {...person} size={48} />
                    )}
                    <View style={styles.badge}>{badge}</View>
                </View>
                <View style={styles.plan}>
                    <Text
                        variant="title"
                        style={isCancelled && styles.cancelled}
                    >
                        {formatDayAndTime(startsAt, locale)}
                    </Text>
                    <Text variant="button">{placeName}</Text>
                    {placeDetails ? (
                        <Text variant="caption" color="textMuted" selectable>
                            {placeDetails}
                        </Text>
                    ) : null}
                </View>
                {children}
            </LinearGradient>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    hero: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.hero },
    topRow: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.md,
    },
    badge: { flexShrink: 1 },
    plan: { gap: spacing.xs, paddingBottom: spacing.xs },
    cancelled: { textDecorationLine: "line-through" },
});
