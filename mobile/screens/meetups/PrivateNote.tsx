import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

/** A caption with a lock, for what the other member never sees. */
export function PrivateNote({ text }: { text: string }) {
    return (
        <View style={styles.note}>
            <Icon name="lock" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    text: { flexShrink: 1 },
});
