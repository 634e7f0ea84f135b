import { getErrorCode } from "@/api/errors";
import { api, type ChatMessage } from "@/api/generated";
import type { UnknownAction } from "@reduxjs/toolkit";
import { serverEventReceived } from "../serverEventActions";

/** Returns the stored messages that an action carries, whether it is a fetch, a send or an event. */
export function getCarriedMessages(
    action: UnknownAction,
): { chatId: string; messages: ChatMessage[] } | undefined {
    if (api.endpoints.getChat.matchFulfilled(action)) {
        return { chatId: action.payload.id, messages: action.payload.messages };
    }
    if (api.endpoints.sendChatMessage.matchFulfilled(action)) {
        const chatId = action.meta.arg.originalArgs.id;
        return { chatId, messages: [action.payload] };
    }
    if (serverEventReceived.match(action) && action.payload.message) {
        const { resourceId, message } = action.payload;
        return { chatId: resourceId, messages: [message] };
    }
    return undefined;
}

/** Returns the ID of the chat that an action reveals to be closed. */
export function getClosedChatId(action: UnknownAction): string | undefined {
    const isChatRefusal =
        api.endpoints.getChat.matchRejected(action) ||
        api.endpoints.sendChatMessage.matchRejected(action);
    return isChatRefusal && getErrorCode(action.payload) === "not_found"
        ? action.meta.arg.originalArgs.id
        : undefined;
}
