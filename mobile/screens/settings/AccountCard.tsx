import type { Me } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { useOwnProfile } from "../profile/useOwnProfile";

export function AccountCard({ me, onEdit }: { me: Me; onEdit?: () => void }) {
    const { t } = useTranslation();
    const { displayName, photoUrl } = useOwnProfile();
    const hasLargeText = useHasLargeText();
    return (
        <Card>
            <View style={[styles.identity, !hasLargeText && styles.row]}>
                <Avatar name={displayName} photoUrl={photoUrl} size={64} />
                <View style={styles.text}>
                    <View style={styles.nameRow}>
                        <Text variant="section" style={styles.name}>
                            {displayName
                                ? [displayName, me.age].join(", ")
                                : t("account.settings.yourAccount")}
                        </Text>
                        {me.idStatus === "verified" && (
                            <Icon name="verified" size={20} color="primary" />
                        )}
                    </View>
                    <Text
                        variant="caption"
                        color="textMuted"
                        numberOfLines={hasLargeText ? undefined : 1}
                        ellipsizeMode="middle"
                    >
                        {me.email}
                    </Text>
                </View>
            </View>
            {onEdit && (
                <Button
                    variant="tonal"
                    isCompact
                    icon="edit"
                    label={t("account.settings.editProfile")}
                    onPress={onEdit}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    identity: { gap: spacing.md },
    row: { flexDirection: "row", alignItems: "center" },
    text: { flexShrink: 1, gap: 2 },
    nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
    name: { flexShrink: 1 },
});
