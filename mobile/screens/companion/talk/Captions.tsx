import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { fontFamilies, spacing } from "@/theme";
import { StyleSheet } from "react-native";

interface CaptionsProps {
    memberText: string | undefined;
    replyText: string;
    /** This many characters of `replyText` are highlighted. */
    spokenLength: number;
}

export function Captions({
    memberText,
    replyText,
    spokenLength,
}: CaptionsProps) {
    const { t } = useTranslation();
    const questionLineCount = useHasLargeText() ? 1 : 2;
    const hasReply = replyText !== "";
    return (
        <Card style={styles.card}>
            {memberText !== undefined && (
                <Text
                    variant="caption"
                    color={hasReply ? "textMuted" : "text"}
                    numberOfLines={hasReply ? questionLineCount : undefined}
                    style={!hasReply && styles.line}
                >
                    {t("companion.lines.member", { text: memberText })}
                </Text>
            )}
            {hasReply && (
                <Text style={[styles.line, styles.reply]}>
                    {replyText.slice(0, spokenLength)}
                    <Text
                        color="inputBorder"
                        style={[styles.line, styles.reply]}
                    >
                        {replyText.slice(spokenLength)}
                    </Text>
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    line: { fontSize: 17, lineHeight: 25 },
    reply: { fontFamily: fontFamilies.medium },
});
