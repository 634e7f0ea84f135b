import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { findReply } from "../conversation/conversationState";
import type { Conversation } from "../conversation/useConversation";
import { useListening } from "./useListening";
import { useSpeaking } from "./useSpeaking";
import { useVoiceAccess, type VoiceProblem } from "./useVoiceAccess";

export type TalkPhase =
    "starting" | "listening" | "thinking" | "speaking" | "muted";

/**
 * Hands-free turns. The microphone is open only in the "listening" phase, so Mona never hears
 * her own voice. Both stop under another screen, such as the silent alarm, and in the background.
 */
export function useVoiceTalk(
    conversation: Conversation,
    onProblem: (problem: VoiceProblem) => void,
) {
    const { messages, isReplying, requestCount, failure } = conversation;
    const { t } = useTranslation();
    const [isMuted, setIsMuted] = useState(false);
    const isReady = useVoiceAccess(onProblem);
    const isFocused = useIsFocused();
    const isActive = useAppSelector(selectIsForeground) && isFocused && isReady;
    useKeepAwake(isFocused);

    const textWithoutReply = failure ? t("companion.talk.failure") : "";
    const hasMessages = messages.length > 0;
    const replyText = hasMessages
        ? (findReply(messages)?.text ?? textWithoutReply)
        : t("companion.talk.greeting");
    const voice = useSpeaking({
        isEnabled: isActive,
        turnIndex: requestCount,
        text: replyText,
        isTextComplete: !isReplying,
        skipsInitialText: hasMessages && !isReplying,
    });

    function getPhase(): TalkPhase {
        if (!isActive) {
            return "starting";
        }
        if (voice.isSpeaking) {
            return "speaking";
        }
        if (isReplying) {
            return "thinking";
        }
        return isMuted ? "muted" : "listening";
    }

    const phase = getPhase();
    const partialText = useListening({
        isEnabled: phase === "listening",
        onUtterance: conversation.sendMessage,
        onLongSilence: () => setIsMuted(true),
        onFailure: () => onProblem("failed"),
    });
    const lastMemberText = messages
        .filter(({ author }) => author === "member")
        .at(-1)?.text;

    return {
        phase,
        isMuted,
        spokenWord: voice.word,
        captions: {
            memberText: partialText || lastMemberText,
            replyText: partialText ? "" : replyText,
            spokenLength: voice.spokenLength,
        },
        toggleMute: () => setIsMuted(!isMuted),
        interruptReply() {
            conversation.stopReply();
            voice.skipText();
        },
    };
}
