import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { radii, sizes, spacing, type Tone, tones, useColors } from "@/theme";
import { StyleSheet, useWindowDimensions, View } from "react-native";

// In points at the default text size.
const minMessageWidth = 150;
const averageCharacterWidth = 7.5;

/** Returns the width of `message` on two lines. With less room beside the action, the action wraps below. */
function estimateMessageWidth(message: string): number {
    return Math.max(
        minMessageWidth,
        (message.length * averageCharacterWidth) / 2,
    );
}

interface BannerProps {
    /** Emphasised above the message. */
    title?: string;
    message: string;
    icon?: IconName;
    /** Screen readers announce a "danger" banner when it appears. */
    tone?: Tone;
    action?: { label: string; onPress: () => void };
}

export function Banner({
    title,
    message,
    tone = "info",
    icon = tone === "danger" ? "error-outline" : "info-outline",
    action,
}: BannerProps) {
    const { fill, content } = tones[tone];
    const { fontScale } = useWindowDimensions();
    const hasLargeText = useHasLargeText();
    useAnnouncement(
        tone === "danger"
            ? [title, message].filter(Boolean).join(" ")
            : undefined,
    );
    return (
        <View style={[styles.banner, { backgroundColor: useColors()[fill] }]}>
            {!hasLargeText && (
                <View style={styles.icon}>
                    <Icon name={icon} size={20} color={content} />
                </View>
            )}
            <View style={styles.body}>
                {title !== undefined && (
                    <Text
                        variant="labelStrong"
                        color={content}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                )}
                <Text
                    variant="label"
                    color={content}
                    style={[
                        styles.message,
                        {
                            flexBasis:
                                estimateMessageWidth(message) * fontScale,
                        },
                    ]}
                >
                    {message}
                </Text>
                {action && (
                    <Touchable
                        label={action.label}
                        onPress={action.onPress}
                        style={styles.action}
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
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: radii.input,
    },
    icon: { height: sizes.touchTarget, justifyContent: "center" },
    body: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    title: { width: "100%" },
    message: { flexGrow: 1, flexShrink: 1 },
    // The touch target extends into the body's padding.
    action: {
        maxWidth: "100%",
        justifyContent: "center",
        marginVertical: -spacing.md,
        paddingVertical: spacing.md,
    },
    actionLabel: { textDecorationLine: "underline" },
});
