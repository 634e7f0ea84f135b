import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface SectionProps {
    title: string;
    description?: string;
    children: ReactNode;
}

export function Section({ title, description, children }: SectionProps) {
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <Text variant="section">{title}</Text>
                {description ? (
                    <Text variant="caption" color="textMuted">
                        {description}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md, paddingTop: spacing.xs },
    heading: { gap: spacing.xs },
});
