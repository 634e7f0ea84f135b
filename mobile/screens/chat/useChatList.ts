import { chatPagesApi } from "@/api/chatPages";
import type { ChatSummary } from "@/api/generated";
import { useIsLocked } from "@/hooks/useIsLocked";
import { selectFirstChatPage } from "@/store/chat/listSlice";
import { useAppSelector } from "@/store/hooks";
import { useMemo } from "react";

/** Returns the loaded chats, or the stored first page until the server answers. */
export function useChatList() {
    const storedPage = useAppSelector(selectFirstChatPage);
    const query = chatPagesApi.useListChatPagesInfiniteQuery(undefined, {
        skip: useIsLocked(),
    });
    const pages = query.data?.pages;
    const chats: ChatSummary[] | undefined = useMemo(
        () => pages?.flatMap(({ items }) => items) ?? storedPage?.items,
        [pages, storedPage],
    );

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetching) {
            void query.fetchNextPage();
        }
    }

    return { ...query, data: chats, loadNextPage };
}
