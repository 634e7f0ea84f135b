import { api } from "@/api/generated";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

interface ReadMarkerOptions {
    chatId: string;
    /** The sequence of the partner's latest loaded message. */
    receivedSequence: number | undefined;
    /** The marker as the server last reported it. */
    lastReadSequence: number | undefined;
    /** From the chat list. It decides until `lastReadSequence` is known. */
    unreadCount: number | undefined;
    /** Changes with each poll, which repeats a failed request. */
    fetchedAt: number | undefined;
}

/** Marks the partner's messages as read while the chat is on screen. */
export function useReadMarker({
    chatId,
    receivedSequence = 0,
    lastReadSequence,
    unreadCount,
    fetchedAt,
}: ReadMarkerOptions): void {
    const dispatch = useAppDispatch();
    const isFocused = useIsFocused();
    const isForeground = useAppSelector(selectIsForeground);
    const hasUnreadMessages =
        lastReadSequence === undefined
            ? receivedSequence > 0 && unreadCount !== 0
            : receivedSequence > lastReadSequence;
    const isDue = isFocused && isForeground && hasUnreadMessages;
    useEffect(() => {
        if (isDue) {
            void dispatch(
                api.endpoints.markChatRead.initiate(
                    { id: chatId, body: { sequence: receivedSequence } },
                    { track: false },
                ),
            );
        }
    }, [dispatch, chatId, isDue, receivedSequence, fetchedAt]);
}
