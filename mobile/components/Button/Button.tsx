import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { type ColorName, sizes, spacing, useColors } from "@/theme";
import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";

const variants = {
    primary: { fill: "primary", content: "onPrimary" },
    secondary: { fill: "surface", content: "text", border: "inputBorder" },
    tonal: { fill: "primaryContainer", content: "primary" },
    danger: { fill: "danger", content: "onDanger" },
    dangerOutline: {
        fill: "surface",
        content: "dangerText",
        border: "dangerText",
    },
    text: { content: "primary" },
    muted: { content: "textMuted" },
} satisfies Record<string, VariantColors>;

interface VariantColors {
    fill?: ColorName;
    content: ColorName;
    border?: ColorName;
}

interface ButtonProps {
    label: string;
    onPress: () => void;
    /** Replaces `label` for screen readers, for example to name the member that "Like" applies to. */
    accessibilityLabel?: string;
    variant?: keyof typeof variants;
    /** At large text sizes only a compact button shows it, since the label needs the width. */
    icon?: IconName;
    isCompact?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    accessibilityLabel = label,
    variant = "primary",
    icon,
    isCompact = false,
    isDisabled = false,
    isLoading = false,
    style,
}: ButtonProps) {
    const colors = useColors();
    const hasRoomForIcon = !useHasLargeText() || isCompact;
    const { fill, content, border }: VariantColors = variants[variant];
    return (
        <Touchable
            label={accessibilityLabel}
            onPress={onPress}
            disabled={isDisabled || isLoading}
            aria-busy={isLoading}
            style={[
                styles.button,
                isCompact && styles.compact,
                fill && { backgroundColor: colors[fill] },
                border && { borderWidth: 1, borderColor: colors[border] },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            {isLoading ? (
                <ActivityIndicator color={colors[content]} />
            ) : (
                icon &&
                hasRoomForIcon && (
                    <Icon
                        name={icon}
                        size={isCompact ? 18 : 20}
                        color={content}
                    />
                )
            )}
            <Text
                variant={isCompact ? "labelStrong" : "button"}
                color={content}
                isCentered
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        maxWidth: "100%",
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.page,
        paddingVertical: spacing.sm,
        borderRadius: sizes.button / 2,
    },
    compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 14 },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
});
