import { Button } from "@/components/Button/Button";
import { spacing } from "@/theme";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({
    secondary,
    primary,
}: {
    secondary: ButtonProps;
    primary: ButtonProps;
}) {
    return (
        <View style={styles.row}>
            <Button {...secondary} style={styles.button} />
            <Button {...primary} style={styles.button} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    button: { flexGrow: 1 },
});
