import type { MemberSummary } from "@/api/generated";
import {
    MessageField,
    useSingleLineHeight,
} from "@/components/MessageField/MessageField";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, spacing } from "@/theme";
import { View } from "react-native";
import { ChatActions } from "./ChatActions";
import { maxMessageLength, useMessageDraft } from "./useMessageDraft";

/** Bounds the stored draft. It is well above the limit, so that a long paste can be shortened by hand. */
const maxDraftLength = 5 * maxMessageLength;

interface ComposerProps {
    chatId: string;
    partner: MemberSummary;
    /** The field keeps its space, so that Block is never where the field will appear. */
    isFieldHidden?: boolean;
}

export function Composer({
    chatId,
    partner,
    isFieldHidden = false,
}: ComposerProps) {
    const styles = useStyles();
    const minHeight = useSingleLineHeight();
    return (
        <View style={styles.composer}>
            <ChatActions chatId={chatId} partner={partner} />
            <View style={[styles.field, { minHeight }]}>
                {!isFieldHidden && <DraftField chatId={chatId} />}
            </View>
        </View>
    );
}

/** The only subscriber to the draft on this screen, so a keystroke re-renders nothing else. */
function DraftField({ chatId }: { chatId: string }) {
    const { t } = useTranslation();
    const { text, note, isRefused, canSend, changeText, sendMessage } =
        useMessageDraft(chatId);
    return (
        <MessageField
            label={t("chat.composer.label")}
            note={note}
            isRefused={isRefused}
            maxLength={maxDraftLength}
            value={text}
            onChangeText={changeText}
            button={{
                icon: "send",
                label: t("chat.composer.send"),
                isDisabled: !canSend,
                onPress: sendMessage,
            }}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    composer: {
        gap: spacing.sm,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    field: { paddingHorizontal: spacing.page },
}));
