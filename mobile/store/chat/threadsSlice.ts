import { api, type ChatMessage, type MemberSummary } from "@/api/generated";
import {
    createSelector,
    createSlice,
    type PayloadAction,
    type UnknownAction,
} from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { z } from "zod";
import type { RootState } from "../createStore";
import { memberBlocked } from "../moderationSlice";
import { persistSlice } from "../persistence";
import { accountDataCleared } from "../sessionActions";
import { getCarriedMessages, getClosedChatId } from "./chatActions";
import { mergeMessages } from "./messageSequence";
import { messageSchema, partnerSchema } from "./schemas";

// With messages of 8 KB, these limits stay below the 2 MB that Android can read back.
const maxThreadCount = 8;
const maxRecentMessageCount = 25;

interface Thread {
    id: string;
    partner: MemberSummary;
    connectedAt: string;
    recentMessages: ChatMessage[];
}

interface ThreadsState {
    /** Most recently opened first. */
    items: Thread[];
    /** The messages before `recentMessages`. They are not persisted. */
    earlierMessagesByChatId: Record<string, ChatMessage[]>;
}

const initialState: ThreadsState = { items: [], earlierMessagesByChatId: {} };

function removeThread(state: ThreadsState, chatId: string) {
    state.items = state.items.filter(({ id }) => id !== chatId);
    delete state.earlierMessagesByChatId[chatId];
}

function storeThread(
    state: ThreadsState,
    details: Omit<Thread, "recentMessages">,
) {
    const thread = state.items.find(({ id }) => id === details.id);
    if (!thread) {
        state.items.unshift({ ...details, recentMessages: [] });
        state.items
            .slice(maxThreadCount)
            .forEach(({ id }) => removeThread(state, id));
    } else if (!shallowEqual({ ...thread.partner }, details.partner)) {
        thread.partner = details.partner;
    }
}

function storeMessages(
    state: ThreadsState,
    chatId: string,
    incoming: ChatMessage[],
) {
    const thread = state.items.find(({ id }) => id === chatId);
    if (!thread || incoming.length === 0) {
        return;
    }
    const known = [
        ...(state.earlierMessagesByChatId[chatId] ?? []),
        ...thread.recentMessages,
    ];
    const merged = mergeMessages(known, incoming);
    if (merged !== known) {
        thread.recentMessages = merged.slice(-maxRecentMessageCount);
        state.earlierMessagesByChatId[chatId] = merged.slice(
            0,
            -maxRecentMessageCount,
        );
    }
}

function applyServerAction(state: ThreadsState, action: UnknownAction) {
    // A response to `before` lacks the newest messages, so it must not start a thread.
    if (
        api.endpoints.getChat.matchFulfilled(action) &&
        action.meta.arg.originalArgs.before === undefined
    ) {
        const { id, partner, connectedAt } = action.payload;
        storeThread(state, { id, partner, connectedAt });
    }
    const carried = getCarriedMessages(action);
    if (carried) {
        storeMessages(state, carried.chatId, carried.messages);
    }
    const closedChatId = getClosedChatId(action);
    if (closedChatId) {
        removeThread(state, closedChatId);
    }
}

const threadsSlice = createSlice({
    name: "chatThreads",
    initialState,
    reducers: {
        threadOpened(state, { payload: chatId }: PayloadAction<string>) {
            state.items.sort(
                (a, b) => Number(b.id === chatId) - Number(a.id === chatId),
            );
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(memberBlocked, (state, { payload }) =>
                state.items
                    .filter(({ partner }) => partner.id === payload.userId)
                    .forEach(({ id }) => removeThread(state, id)),
            )
            .addDefaultCase(applyServerAction),
});

export const { threadOpened } = threadsSlice.actions;

export const threadsReducer = persistSlice(threadsSlice.reducer, {
    key: "chatThreads",
    version: 1,
    schema: z.object({
        items: z.array(
            z.object({
                id: z.string(),
                partner: partnerSchema,
                connectedAt: z.string(),
                recentMessages: z.array(messageSchema),
            }),
        ),
    }),
});

export const selectThread = (state: RootState, chatId: string) =>
    state.chat.threads.items.find(({ id }) => id === chatId);

export const selectThreadMessages = createSelector(
    [
        (state: RootState, chatId: string) =>
            state.chat.threads.earlierMessagesByChatId[chatId],
        (state: RootState, chatId: string) =>
            selectThread(state, chatId)?.recentMessages,
    ],
    (earlier = [], recent = []) => [...earlier, ...recent],
);
