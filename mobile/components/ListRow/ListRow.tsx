import { Icon, type IconName } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface ListRowProps {
    title: string;
    subtitle?: string;
    /** Omitted at large text sizes, where the title needs the width. */
    icon?: IconName;
    /** Shown instead of `icon`. */
    leading?: ReactNode;
    /** Shown instead of the chevron. In a pressable row it must not be a control. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Makes the row a radio button or a checkbox. */
    selection?: { role: "radio" | "checkbox"; isSelected: boolean };
    isDanger?: boolean;
}

const selectionIcons = {
    radio: {
        selected: "radio-button-checked",
        unselected: "radio-button-unchecked",
    },
    checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
} as const;

export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    onPress,
    selection,
    isDanger = false,
}: ListRowProps) {
    const hasLargeText = useHasLargeText();
    const content = (
        <>
            {leading ??
                (icon && !hasLargeText && (
                    <IconTile icon={icon} isDanger={isDanger} />
                ))}
            <View style={styles.text}>
                <Text
                    variant="bodyStrong"
                    color={isDanger ? "dangerText" : "text"}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="textMuted">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {trailing ?? (onPress && <RowIndicator selection={selection} />)}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            label={subtitle ? `${title}, ${subtitle}` : title}
            role={selection?.role}
            aria-checked={selection?.isSelected}
            onPress={onPress}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}

function RowIndicator({ selection }: Pick<ListRowProps, "selection">) {
    if (!selection) {
        return <Icon name="chevron-right" color="textMuted" />;
    }
    const icons = selectionIcons[selection.role];
    return selection.isSelected ? (
        <Icon name={icons.selected} size={24} color="primary" />
    ) : (
        <Icon name={icons.unselected} size={24} color="inputBorder" />
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
});
