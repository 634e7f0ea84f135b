import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { radii, spacing, type Tone, tones, useColors } from "@/theme";
import { StyleSheet, View } from "react-native";

interface BadgeProps {
    label: string;
    icon?: IconName;
    tone?: Tone;
}

export function Badge({ label, icon, tone = "info" }: BadgeProps) {
    const { fill, content } = tones[tone];
    const iconSize = useHasLargeText() ? 22 : 14;
    return (
        <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
            {icon && <Icon name={icon} size={iconSize} color={content} />}
            <Text variant="captionStrong" color={content} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.card,
    },
    label: { flexShrink: 1 },
});
