import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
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
    const hasLargeText = useHasLargeText();
    const displayName = name ?? t("moderation.unnamedMember");
    return (
        <Card style={!hasLargeText && styles.row}>
            <View style={[styles.member, !hasLargeText && styles.inlineMember]}>
                {!hasLargeText && <Avatar name={name} />}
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
                style={styles.action}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
    member: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    // The member takes nearly all spare width, so the action grows only on a row of its own.
    inlineMember: { flexGrow: 1000, flexBasis: 190 },
    action: { flexGrow: 1 },
    text: { flex: 1 },
});
