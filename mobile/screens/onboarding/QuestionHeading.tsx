import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

export function QuestionHeading({
    title,
    description,
}: {
    title: string;
    description: string;
}) {
    return (
        <View style={styles.heading}>
            <Text variant="title">{title}</Text>
            <Text color="textMuted">{description}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
