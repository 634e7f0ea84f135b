import { cursorPagination, toCursorParams } from "./cursorPagination";
import { api, type ChatPage } from "./generated";

export const chatPagesApi = api.injectEndpoints({
    endpoints: (build) => ({
        listChatPages: build.infiniteQuery<ChatPage, void, string>({
            infiniteQueryOptions: cursorPagination,
            query: ({ pageParam }) => ({
                url: "/chats",
                params: toCursorParams(pageParam),
            }),
            providesTags: ["Chats", "ChatList"],
        }),
    }),
});
