import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useTranslation } from "@/localization/useTranslation";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import {
    findLastMemberText,
    findReply,
} from "../conversation/conversationState";
import type { Conversation } from "../conversation/useConversation";
import { useListening } from "./useListening";
import { useSpeaking } from "./useSpeaking";
import { useVoiceAccess, type VoiceProblem } from "./useVoiceAccess";

export type TalkPhase =
    "starting" | "listening" | "thinking" | "speaking" | "muted";

/**
 * Hands-free turns. The microphone is open only in the "listening" phase, so Mona never hears
 * her own voice. Both stop under another screen, such as the silent alarm, and in the background,
 * and stay off on return, since the member may by then be beside the person whom she fears.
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

    const failureText = failure && !isReplying && t("companion.talk.failure");
    const hasMessages = messages.length > 0;
    const replyText = hasMessages
        ? [findReply(messages)?.text, failureText].filter(Boolean).join("\n\n")
        : t("companion.talk.greeting");
    const voice = useSpeaking({
        isEnabled: isActive,
        turnIndex: requestCount,
        text: replyText,
        isTextComplete: !isReplying,
        skipsInitialText: hasMessages && !isReplying,
    });

    const [wasActive, setWasActive] = useState(isActive);
    if (wasActive !== isActive) {
        setWasActive(isActive);
        if (wasActive) {
            voice.skipText();
            setIsMuted(true);
        }
    }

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
        onAbort: conversation.checkAbortedSpeech,
        onLongSilence: () => setIsMuted(true),
        onFailure: () => onProblem("failed"),
    });

    return {
        phase,
        isMuted,
        spokenWord: voice.word,
        captions: {
            memberText: partialText || findLastMemberText(messages),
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
