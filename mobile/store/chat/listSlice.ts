import { chatPagesApi } from "@/api/chatPages";
import type { ChatPage } from "@/api/generated";
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "../createStore";
import { persistSlice } from "../persistence";
import { accountDataCleared } from "../sessionActions";
import { messageSchema, partnerSchema } from "./schemas";

interface ListState {
    /** Lets a member reach her chats without the network. */
    firstPage: ChatPage | null;
}

const initialState: ListState = { firstPage: null };

const listSlice = createSlice({
    name: "chatList",
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addMatcher(
                chatPagesApi.endpoints.listChatPages.matchFulfilled,
                (state, action) => {
                    state.firstPage = action.payload.pages[0] ?? null;
                },
            ),
});

const pageSchema = z.object({
    items: z.array(
        z.object({
            id: z.string(),
            partner: partnerSchema,
            connectedAt: z.string(),
            unreadCount: z.number(),
            lastMessage: messageSchema.optional(),
        }),
    ),
    unreadChatCount: z.number(),
}) satisfies z.ZodType<ChatPage>;

export const listReducer = persistSlice(listSlice.reducer, {
    key: "chatList",
    version: 1,
    schema: z.object({ firstPage: pageSchema.nullable() }),
});

export const selectFirstChatPage = (state: RootState) =>
    state.chat.list.firstPage;
