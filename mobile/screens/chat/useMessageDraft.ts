import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { draftChanged, selectDraft } from "@/store/chat/draftsSlice";
import { messageQueued, selectIsOutboxFull } from "@/store/chat/outboxSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { countCharacters } from "@/utils/countCharacters";

export const maxMessageLength = 2000;
/** From this length on, the composer shows the count. */
const minCountedLength = 1800;

/** Returns a chat's stored draft, and whether and why it can be sent. */
export function useMessageDraft(chatId: string) {
    const { t } = useTranslation();
    const { generateId, haptics } = useServices();
    const dispatch = useAppDispatch();
    const text = useAppSelector((state) => selectDraft(state, chatId));
    const isOutboxFull = useAppSelector(selectIsOutboxFull);
    const messageText = text.trim();
    const length = countCharacters(messageText);
    const isTooLong = length > maxMessageLength;

    function getNote() {
        if (isOutboxFull) {
            return t("chat.composer.outboxFull");
        }
        const key = isTooLong
            ? "chat.composer.tooLong"
            : "chat.composer.length";
        return length >= minCountedLength
            ? t(key, { length, limit: maxMessageLength })
            : undefined;
    }

    const isRefused = isTooLong || isOutboxFull;
    return {
        text,
        note: getNote(),
        isRefused,
        canSend: length > 0 && !isRefused,
        changeText: (newText: string) =>
            dispatch(draftChanged({ chatId, text: newText })),
        sendMessage() {
            haptics.playFeedback("selection");
            dispatch(
                messageQueued({
                    id: generateId(),
                    chatId,
                    text: messageText,
                    queuedAt: Date.now(),
                }),
            );
        },
    };
}
