import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface CaseHeadingProps {
    name: string;
    age?: number;
    caption: string;
    trailing?: ReactNode;
}

export function CaseHeading({
    name,
    age,
    caption,
    trailing,
}: CaseHeadingProps) {
    return (
        <View style={styles.row}>
            <View style={styles.text}>
                <Text variant="section">
                    {age === undefined ? name : `${name}, ${age}`}
                </Text>
                <Text variant="caption" color="textMuted">
                    {caption}
                </Text>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
    },
    text: { flexGrow: 1, flexShrink: 1 },
});
