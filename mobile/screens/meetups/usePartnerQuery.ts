import { useGetChatQuery } from "@/api/generated";

/** Loads a chat for its partner alone: no message precedes sequence 1. */
export function usePartnerQuery(connectionId: string, { skip = false } = {}) {
    return useGetChatQuery({ id: connectionId, before: 1 }, { skip });
}
