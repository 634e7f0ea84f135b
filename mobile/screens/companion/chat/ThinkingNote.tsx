import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const dotDelaysMs = [0, 160, 320];

const dotAnimation = {
    animationName: { to: { opacity: 0.25 } },
    animationDuration: 500,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
} as const;

export function ThinkingNote() {
    const { t } = useTranslation();
    const styles = useStyles();
    const isMotionReduced = useReducedMotion();
    return (
        <View style={styles.row}>
            <View style={styles.bubble}>
                {dotDelaysMs.map((animationDelay) => (
                    <Animated.View
                        key={animationDelay}
                        style={[
                            styles.dot,
                            !isMotionReduced && {
                                ...dotAnimation,
                                animationDelay,
                            },
                        ]}
                    />
                ))}
            </View>
            <Text variant="caption" color="textMuted" style={styles.label}>
                {t("companion.chat.thinking")}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingTop: 6,
    },
    bubble: {
        flexDirection: "row",
        gap: spacing.xs,
        padding: spacing.lg,
        borderWidth: 1,
        borderRadius: radii.pill,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    dot: {
        width: 7,
        height: 7,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
    label: { flexShrink: 1 },
}));
