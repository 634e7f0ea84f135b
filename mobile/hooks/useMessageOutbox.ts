import { api } from "@/api/generated";
import { selectIsSignedIn } from "@/store/accountSlice";
import { selectNextOutboxMessage } from "@/store/chat/outboxSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { getBackoffDelayMs } from "@/utils/getBackoffDelayMs";
import { useEffect } from "react";

/** Sends the outbox one message at a time, which keeps its order. Each result changes `message` and so continues the loop. */
export function useMessageOutbox(): void {
    const dispatch = useAppDispatch();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const message = useAppSelector(selectNextOutboxMessage);

    useEffect(() => {
        if (!message || !isSignedIn) {
            return;
        }
        const { id, chatId, text, failureCount } = message;
        const request = api.endpoints.sendChatMessage.initiate(
            { id: chatId, body: { id, text } },
            { track: false },
        );
        const timer = setTimeout(
            () => dispatch(request),
            getBackoffDelayMs(failureCount),
        );
        return () => clearTimeout(timer);
    }, [dispatch, message, isSignedIn]);
}
