import { isPermanentError } from "@/api/errors";
import { api } from "@/api/generated";
import {
    createSelector,
    createSlice,
    type PayloadAction,
    type UnknownAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "../createStore";
import { persistSlice } from "../persistence";
import { eventSocketOpened } from "../serverEventActions";
import { accountDataCleared } from "../sessionActions";
import { getCarriedMessages, getClosedChatId } from "./chatActions";

const maxOutboxSize = 100;

const outboxMessageSchema = z.object({
    id: z.string(),
    chatId: z.string(),
    text: z.string(),
    queuedAt: z.number(),
    /** "waiting" is retried automatically. "refused" is skipped until the member retries it. */
    status: z.enum(["sending", "waiting", "refused"]),
    /** Consecutive failures, which set the delay of the next attempt. */
    failureCount: z.number(),
});

export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

interface OutboxState {
    /** In the order in which the member wrote them. */
    items: OutboxMessage[];
}

const initialState: OutboxState = { items: [] };

/** The queue waits as a whole, because no message may overtake the one that failed. */
function setQueueStatus(state: OutboxState, status: "sending" | "waiting") {
    for (const message of state.items) {
        if (message.status !== "refused") {
            message.status = status;
        }
    }
}

function applyServerAction(state: OutboxState, action: UnknownAction) {
    if (api.endpoints.sendChatMessage.matchRejected(action)) {
        const failedId = action.meta.arg.originalArgs.body.id;
        const message = state.items.find(({ id }) => id === failedId);
        if (message) {
            message.failureCount += 1;
            if (isPermanentError(action.payload)) {
                message.status = "refused";
            } else {
                setQueueStatus(state, "waiting");
            }
        }
    }
    const storedMessages = getCarriedMessages(action)?.messages;
    const closedChatId = getClosedChatId(action);
    const isSettled = ({ id, chatId }: OutboxMessage) =>
        chatId === closedChatId ||
        storedMessages?.some((stored) => stored.id === id);
    if (state.items.some(isSettled)) {
        state.items = state.items.filter((message) => !isSettled(message));
    }
}

function resetBackoff(state: OutboxState) {
    state.items.forEach((message) => {
        message.failureCount = 0;
    });
}

const outboxSlice = createSlice({
    name: "chatOutbox",
    initialState,
    reducers: {
        messageQueued(
            state,
            action: PayloadAction<
                Omit<OutboxMessage, "status" | "failureCount">
            >,
        ) {
            const isWaiting = state.items.some(
                ({ status }) => status === "waiting",
            );
            state.items.push({
                ...action.payload,
                status: isWaiting ? "waiting" : "sending",
                failureCount: 0,
            });
        },
        messageRetried(state, action: PayloadAction<string>) {
            const message = state.items.find(({ id }) => id === action.payload);
            if (message) {
                message.status = "sending";
            }
            setQueueStatus(state, "sending");
            resetBackoff(state);
        },
        messageDiscarded(state, action: PayloadAction<string>) {
            state.items = state.items.filter(({ id }) => id !== action.payload);
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(eventSocketOpened, resetBackoff)
            .addDefaultCase(applyServerAction),
});

export const { messageQueued, messageRetried, messageDiscarded } =
    outboxSlice.actions;

export const outboxReducer = persistSlice(outboxSlice.reducer, {
    key: "chatOutbox",
    version: 1,
    schema: z.object({ items: z.array(outboxMessageSchema) }),
});

const selectOutbox = (state: RootState) => state.chat.outbox.items;

export const selectNextOutboxMessage = (state: RootState) =>
    selectOutbox(state).find(({ status }) => status !== "refused");

export const selectIsOutboxFull = (state: RootState) =>
    selectOutbox(state).length >= maxOutboxSize;

export const selectChatOutbox = createSelector(
    [selectOutbox, (_state: RootState, chatId: string) => chatId],
    (outbox, chatId) => outbox.filter((message) => message.chatId === chatId),
);
