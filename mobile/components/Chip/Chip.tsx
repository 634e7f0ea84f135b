import { Icon, type IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { type ColorName, createThemedStyles, sizes, spacing } from "@/theme";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

interface ChipProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    /** Defining it gives the chip its `selectionRole`. */
    isSelected?: boolean;
    selectionRole?: "checkbox" | "radio";
    isDanger?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Chip({
    label,
    onPress,
    icon,
    isSelected,
    selectionRole = "checkbox",
    isDanger = false,
    style,
}: ChipProps) {
    const styles = useStyles();
    const unselectedColor: ColorName = isDanger ? "dangerText" : "text";
    const color = isSelected ? "onPrimary" : unselectedColor;
    return (
        <Touchable
            label={label}
            role={isSelected === undefined ? "button" : selectionRole}
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.chip,
                isDanger && styles.danger,
                isSelected && styles.selected,
                style,
            ]}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text variant="label" color={color} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

/** Wraps chips or badges over as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
    return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
    group: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
    },
    chip: {
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: spacing.xs,
        borderRadius: sizes.touchTarget / 2,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    danger: {
        borderColor: colors.dangerText,
        backgroundColor: colors.dangerContainer,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
}));
