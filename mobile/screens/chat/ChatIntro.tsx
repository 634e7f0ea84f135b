import type { MemberSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

/** Opens every chat, and is all that an empty one shows. */
export const ChatIntro = memo(function ChatIntro({
    partner,
}: {
    partner: MemberSummary;
}) {
    const { t } = useTranslation();
    return (
        <View style={styles.intro}>
            <Avatar
                name={partner.displayName}
                photoUrl={partner.photoUrl}
                size={96}
            />
            <Text variant="section" isCentered style={styles.title}>
                {t("chat.thread.introTitle", { name: partner.displayName })}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
                {t("chat.thread.introMessage")}
            </Text>
        </View>
    );
});

const styles = StyleSheet.create({
    intro: { alignItems: "center", gap: spacing.xs, padding: spacing.lg },
    title: { marginTop: spacing.md },
});
