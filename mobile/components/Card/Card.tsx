import { createThemedStyles, radii, spacing } from "@/theme";
import { Children, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

interface CardProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
    return <View style={[useStyles().card, style]}>{children}</View>;
}

/** A card of rows, separated by dividers. */
export function ListCard({ children }: { children: ReactNode }) {
    const styles = useStyles();
    return (
        <Card style={styles.list}>
            {Children.map(Children.toArray(children), (row, index) => (
                <View style={index > 0 && styles.divider}>{row}</View>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        boxShadow: `0 1px 6px ${colors.shadow}`,
    },
    list: { gap: 0, paddingVertical: 0 },
    divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
