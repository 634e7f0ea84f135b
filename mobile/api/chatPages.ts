import { api, type ChatPage } from "./generated";

/** GET /chats as an infinite query, which the generator cannot emit. */
export const chatPagesApi = api.injectEndpoints({
    endpoints: (build) => ({
        listChatPages: build.infiniteQuery<ChatPage, void, string | null>({
            infiniteQueryOptions: {
                initialPageParam: null,
                getNextPageParam: (page) => page.nextCursor,
            },
            query: ({ pageParam }) => ({
                url: "/chats",
                params: { cursor: pageParam ?? undefined },
            }),
            providesTags: ["Chats", "ChatList"],
        }),
    }),
});
