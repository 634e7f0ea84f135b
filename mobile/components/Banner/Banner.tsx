import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { radii, sizes, spacing, type Tone, tones, useColors } from "@/theme";
import { StyleSheet, View } from "react-native";

interface BannerProps {
    message: string;
    icon?: IconName;
    /** Screen readers announce a "danger" banner when it appears. */
    tone?: Tone;
    action?: { label: string; onPress: () => void };
}

export function Banner({
    message,
    tone = "info",
    icon = tone === "danger" ? "error-outline" : "info-outline",
    action,
}: BannerProps) {
    const { fill, content } = tones[tone];
    const hasLargeText = useHasLargeText();
    useAnnouncement(tone === "danger" ? message : undefined);
    return (
        <View
            style={[
                styles.banner,
                hasLargeText && styles.wrappingBanner,
                { backgroundColor: useColors()[fill] },
            ]}
        >
            <Icon name={icon} size={20} color={content} />
            <Text variant="label" color={content} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable
                    label={action.label}
                    onPress={action.onPress}
                    style={hasLargeText ? styles.actionOnOwnRow : styles.action}
                >
                    <Text
                        variant="labelStrong"
                        color={content}
                        style={styles.actionLabel}
                    >
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: radii.input,
    },
    wrappingBanner: { flexWrap: "wrap", rowGap: 0 },
    message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
    action: { maxWidth: "45%", justifyContent: "center" },
    actionOnOwnRow: { width: "100%", paddingBottom: spacing.md },
    actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
