import type { MemberSummary } from "@/api/generated";
import { Chip } from "@/components/Chip/Chip";
import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, fontFamilies, spacing, useColors } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { ScrollView, TextInput, View } from "react-native";
import { maxMessageLength, useMessageDraft } from "./useMessageDraft";

const inputHeight = 48;
/** Bounds the stored draft. It is well above the limit, so that a long paste can be shortened by hand. */
const maxDraftLength = 5 * maxMessageLength;

interface ComposerProps {
    chatId: string;
    partner: MemberSummary;
}

export function Composer({ chatId, partner }: ComposerProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { reportMember, blockMember } = useMemberActions();
    const member = { id: partner.id, name: partner.displayName };
    return (
        <View style={styles.composer}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.actions}
            >
                <Chip
                    icon="event"
                    label={t("chat.composer.planMeetup")}
                    onPress={() =>
                        navigation.navigate("MeetupPlanner", {
                            connectionId: chatId,
                        })
                    }
                />
                <Chip
                    icon="outlined-flag"
                    label={t("chat.composer.report")}
                    onPress={() => reportMember(member)}
                />
                <Chip
                    icon="block"
                    label={t("chat.composer.block")}
                    onPress={() => blockMember(member)}
                />
            </ScrollView>
            <MessageInput chatId={chatId} />
        </View>
    );
}

/** The only subscriber to the draft on this screen, so a keystroke re-renders nothing else. */
function MessageInput({ chatId }: { chatId: string }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    const { text, note, isRefused, canSend, changeText, sendMessage } =
        useMessageDraft(chatId);
    useAnnouncement(isRefused ? note : undefined);
    return (
        <View style={styles.inputArea}>
            {note !== undefined && (
                <Text
                    variant="caption"
                    color={isRefused ? "dangerText" : "textMuted"}
                >
                    {note}
                </Text>
            )}
            <View style={styles.inputRow}>
                <TextInput
                    multiline
                    aria-label={t("chat.composer.label")}
                    placeholder={t("chat.composer.label")}
                    placeholderTextColor={colors.textMuted}
                    cursorColor={colors.primary}
                    maxFontSizeMultiplier={2}
                    maxLength={maxDraftLength}
                    value={text}
                    onChangeText={changeText}
                    style={[styles.input, isRefused && styles.invalidInput]}
                />
                <IconButton
                    icon="send"
                    color="onPrimary"
                    fill="primary"
                    size={inputHeight}
                    label={t("chat.composer.send")}
                    isDisabled={!canSend}
                    onPress={sendMessage}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    composer: {
        gap: spacing.sm,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.background,
    },
    actions: { gap: spacing.sm, paddingHorizontal: spacing.page },
    inputArea: { gap: spacing.xs, paddingHorizontal: spacing.page },
    inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    input: {
        flex: 1,
        minHeight: inputHeight,
        maxHeight: 132,
        paddingHorizontal: spacing.lg,
        paddingTop: 13,
        paddingBottom: 13,
        borderWidth: 1,
        borderRadius: inputHeight / 2,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
    },
    invalidInput: { borderColor: colors.dangerText },
}));
