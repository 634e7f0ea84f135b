import type { CompanionTopic } from "@/api/generated";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { useEffect, useEffectEvent, useReducer, useState } from "react";
import { reduceConversation } from "./conversationState";
import { createSession } from "./createSession";

export type Conversation = ReturnType<typeof useConversation>;

/** One talk with Mona, spoken or typed. Its messages live only in this hook's state. */
export function useConversation(topic: CompanionTopic | undefined) {
    const dispatch = useAppDispatch();
    const { locale } = useTranslation();
    const [session] = useState(() => dispatch(createSession(topic)));
    const [{ replyRequest, isEmergencyCardOpen, ...state }, applyAction] =
        useReducer(reduceConversation, {
            messages: [],
            requestCount: 0,
        });
    const getLocale = useEffectEvent(() => locale);

    useEffect(() => {
        if (!replyRequest) {
            return;
        }
        const controller = new AbortController();
        const applyUnlessAborted: typeof applyAction = (action) => {
            if (!controller.signal.aborted) {
                applyAction(action);
            }
        };
        session
            .requestReply({
                request: { locale: getLocale(), messages: replyRequest },
                signal: controller.signal,
                onText: (text) =>
                    applyUnlessAborted({ type: "textReceived", text }),
            })
            .then(
                () => applyUnlessAborted({ type: "replyEnded" }),
                (error: unknown) =>
                    applyUnlessAborted({ type: "replyFailed", error }),
            );
        return () => controller.abort();
    }, [replyRequest, session]);

    useEffect(() => () => session.end(), [session]);

    return {
        ...state,
        topic,
        emergencyCardKind: isEmergencyCardOpen ? state.emergency : undefined,
        isReplying: replyRequest !== undefined,
        /** Cuts short a reply that is still streaming, so an urgent message never waits. */
        sendMessage: (text: string) =>
            applyAction({ type: "messageSent", text }),
        /** Checks words that were heard but will not be sent. */
        checkAbortedSpeech: (text: string) =>
            applyAction({ type: "speechAborted", text }),
        retryReply: () => applyAction({ type: "replyRetried" }),
        stopReply: () => applyAction({ type: "replyEnded" }),
        dismissEmergency: () => applyAction({ type: "emergencyDismissed" }),
    };
}
