import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

interface MemberRowProps {
    name?: string;
    details: string[];
    action: {
        label: string;
        formatAccessibilityLabel: (name: string) => string;
        onPress: () => void;
    };
}

/** A member without a photo, and one action. The action wraps below the text on a narrow screen. */
export function MemberRow({ name, details, action }: MemberRowProps) {
    const { t } = useTranslation();
    const displayName = name ?? t("moderation.unnamedMember");
    return (
        <Card style={styles.card}>
            <View style={styles.member}>
                <Avatar name={name} />
                <View style={styles.text}>
                    <Text variant="bodyStrong">{displayName}</Text>
                    {details.map((detail) => (
                        <Text key={detail} variant="caption" color="textMuted">
                            {detail}
                        </Text>
                    ))}
                </View>
            </View>
            <Button
                label={action.label}
                accessibilityLabel={action.formatAccessibilityLabel(
                    displayName,
                )}
                onPress={action.onPress}
                variant="tonal"
                isCompact
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
    },
    member: {
        flexGrow: 1,
        flexBasis: 190,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
    },
    text: { flex: 1 },
});
