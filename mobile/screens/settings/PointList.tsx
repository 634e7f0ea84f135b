import { Card } from "@/components/Card/Card";
import type { IconName } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { en } from "@/localization/en";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

export interface Point {
    name: keyof typeof en.account.points;
    icon: IconName;
    isDanger?: boolean;
}

/** A card of short statements, each with an icon, a title and an explanation. */
export function PointList({ points }: { points: Point[] }) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    return (
        <Card style={styles.list}>
            {points.map(({ name, icon, isDanger }) => (
                <View key={name} accessible style={styles.point}>
                    {!hasLargeText && (
                        <IconTile icon={icon} isDanger={isDanger} />
                    )}
                    <View style={styles.text}>
                        <Text variant="bodyStrong">
                            {t(`account.points.${name}.title`)}
                        </Text>
                        <Text color="textMuted" style={styles.explanation}>
                            {t(`account.points.${name}.text`)}
                        </Text>
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.lg },
    point: { flexDirection: "row", gap: spacing.md },
    text: { flex: 1, gap: 2 },
    explanation: { fontSize: 14, lineHeight: 20 },
});
