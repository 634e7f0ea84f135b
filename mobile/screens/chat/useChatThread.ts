import { getErrorCode, isConnectionError } from "@/api/errors";
import { useGetChatQuery } from "@/api/generated";
import { selectFirstChatPage } from "@/store/chat/listSlice";
import { getSyncCursor } from "@/store/chat/messageSequence";
import {
    selectThread,
    selectThreadMessages,
    threadOpened,
} from "@/store/chat/threadsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useReadMarker } from "./useReadMarker";

const pollingIntervalMs = 5000;

/** Keeps a chat current. Each stored page advances `since`, which requests the next until none is left. */
export function useChatThread(chatId: string) {
    const dispatch = useAppDispatch();
    const isFocused = useIsFocused();
    const thread = useAppSelector((state) => selectThread(state, chatId));
    const summary = useAppSelector((state) =>
        selectFirstChatPage(state)?.items.find(({ id }) => id === chatId),
    );
    const messages = useAppSelector((state) =>
        selectThreadMessages(state, chatId),
    );
    const partner = (thread ?? summary)?.partner;
    const [isClosed, setIsClosed] = useState(false);
    const query = useGetChatQuery(
        { id: chatId, since: getSyncCursor(messages) },
        {
            skip: isClosed,
            pollingInterval: isFocused ? pollingIntervalMs : 0,
            skipPollingIfUnfocused: true,
        },
    );
    // A closed chat never reopens.
    if (!isClosed && getErrorCode(query.error) === "not_found") {
        setIsClosed(true);
    }

    useEffect(() => {
        dispatch(threadOpened(chatId));
    }, [dispatch, chatId]);

    useReadMarker({
        chatId,
        receivedSequence: messages.findLast(
            ({ senderId }) => senderId === partner?.id,
        )?.sequence,
        lastReadSequence: query.data?.lastReadSequence,
        unreadCount: summary?.unreadCount,
        fetchedAt: query.fulfilledTimeStamp,
    });

    // The list's last message lets a member write offline in a chat that this device has not stored.
    const offlineMessages = isConnectionError(query.error)
        ? [summary?.lastMessage ?? []].flat()
        : undefined;
    return {
        partner,
        /** undefined while there is nothing to show. */
        messages: thread ? messages : offlineMessages,
        isClosed,
        query,
    };
}
