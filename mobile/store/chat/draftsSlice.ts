import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "../createStore";
import { persistSlice } from "../persistence";
import { accountDataCleared } from "../sessionActions";
import { getClosedChatId } from "./chatActions";
import { messageQueued } from "./outboxSlice";

const maxDraftCount = 50;

const draftSchema = z.object({ chatId: z.string(), text: z.string() });

interface DraftsState {
    /** Most recently edited first. */
    items: z.infer<typeof draftSchema>[];
}

const initialState: DraftsState = { items: [] };

function removeDraft(state: DraftsState, chatId: string) {
    state.items = state.items.filter((draft) => draft.chatId !== chatId);
}

const draftsSlice = createSlice({
    name: "chatDrafts",
    initialState,
    reducers: {
        draftChanged(
            state,
            { payload }: PayloadAction<z.infer<typeof draftSchema>>,
        ) {
            removeDraft(state, payload.chatId);
            if (payload.text !== "") {
                state.items = [payload, ...state.items].slice(0, maxDraftCount);
            }
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(messageQueued, (state, { payload }) =>
                removeDraft(state, payload.chatId),
            )
            .addDefaultCase((state, action) => {
                const closedChatId = getClosedChatId(action);
                if (closedChatId) {
                    removeDraft(state, closedChatId);
                }
            }),
});

export const { draftChanged } = draftsSlice.actions;

export const draftsReducer = persistSlice(draftsSlice.reducer, {
    key: "chatDrafts",
    version: 1,
    schema: z.object({ items: z.array(draftSchema) }),
});

export const selectDraft = (state: RootState, chatId: string) =>
    state.chat.drafts.items.find((draft) => draft.chatId === chatId)?.text ??
    "";
