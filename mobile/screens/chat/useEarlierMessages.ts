import { useGetChatQuery } from "@/api/generated";
import { useState } from "react";

/** Loads the page before `firstSequence` on request. The threads slice stores the response. */
export function useEarlierMessages(chatId: string, firstSequence: number) {
    const [requestedSequence, setRequestedSequence] = useState<number>();
    const hasEarlier = firstSequence > 1;
    const { error, isFetching, refetch } = useGetChatQuery(
        { id: chatId, before: firstSequence },
        { skip: !hasEarlier || requestedSequence !== firstSequence },
    );
    return {
        hasEarlier,
        error: isFetching ? undefined : error,
        loadEarlier: () => setRequestedSequence(firstSequence),
        retry: refetch,
    };
}
