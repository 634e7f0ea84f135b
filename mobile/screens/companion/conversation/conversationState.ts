import type { CompanionMessage } from "@/api/generated";
import { detectEmergency } from "../detection/detectEmergency";
import type { EmergencyKind } from "../detection/emergencyRules";

export const maxMessageLength = 2000;
const maxHistoryCount = 20;
/** In UTF-16 units. It keeps a request under the 64 KB body limit and within a small model's context. */
const maxHistoryLength = 8000;

export interface ConversationState {
    messages: CompanionMessage[];
    /** The messages to answer. It is set while a reply is awaited or streaming. */
    replyRequest?: CompanionMessage[];
    /** Counts retries too, so it identifies the current reply. */
    requestCount: number;
    /** It outlasts the next message until its reply begins, so that a stray word does not remove the guidance. */
    failure?: { error: unknown };
    /** The latest detected emergency. It still selects the guidance after its card is closed. */
    emergency?: EmergencyKind;
    isEmergencyCardOpen?: boolean;
}

export type ConversationAction =
    | { type: "messageSent" | "speechAborted" | "textReceived"; text: string }
    | { type: "replyFailed"; error: unknown }
    | { type: "replyEnded" | "replyRetried" | "emergencyDismissed" };

export function reduceConversation(
    state: ConversationState,
    action: ConversationAction,
): ConversationState {
    switch (action.type) {
        case "messageSent":
            return requestReply(applyDetection(state, action.text), [
                ...state.messages,
                { author: "member", text: action.text },
            ]);
        case "speechAborted":
            return applyDetection(state, action.text);
        case "replyRetried":
            return {
                ...requestReply(state, dropReply(state.messages)),
                failure: undefined,
            };
        case "textReceived":
            return state.replyRequest
                ? {
                      ...state,
                      messages: appendReplyText(state.messages, action.text),
                      failure: undefined,
                  }
                : state;
        case "replyEnded":
            return { ...state, replyRequest: undefined };
        case "replyFailed":
            return {
                ...state,
                replyRequest: undefined,
                failure: { error: action.error },
            };
        case "emergencyDismissed":
            return { ...state, isEmergencyCardOpen: false };
    }
}

function applyDetection(
    state: ConversationState,
    text: string,
): ConversationState {
    const emergency =
        detectEmergency(text) ??
        detectSplitEmergency(findLastMemberText(state.messages), text);
    return emergency
        ? { ...state, emergency, isEmergencyCardOpen: true }
        : state;
}

/** A pause ends a spoken turn, so one sentence can arrive as two messages. */
function detectSplitEmergency(
    previousText: string | undefined,
    text: string,
): EmergencyKind | undefined {
    return previousText === undefined || detectEmergency(previousText)
        ? undefined
        : detectEmergency(`${previousText} ${text}`);
}

function requestReply(
    state: ConversationState,
    messages: CompanionMessage[],
): ConversationState {
    return {
        ...state,
        messages,
        replyRequest: selectRecentMessages(messages),
        requestCount: state.requestCount + 1,
    };
}

/** Returns the companion's answer to the member's last message, if it has begun. */
export function findReply(
    messages: CompanionMessage[],
): CompanionMessage | undefined {
    const lastMessage = messages.at(-1);
    return lastMessage?.author === "companion" ? lastMessage : undefined;
}

export function findLastMemberText(
    messages: CompanionMessage[],
): string | undefined {
    return messages.findLast(({ author }) => author === "member")?.text;
}

function dropReply(messages: CompanionMessage[]): CompanionMessage[] {
    return findReply(messages) ? messages.slice(0, -1) : messages;
}

function appendReplyText(
    messages: CompanionMessage[],
    text: string,
): CompanionMessage[] {
    return [
        ...dropReply(messages),
        { author: "companion", text: (findReply(messages)?.text ?? "") + text },
    ];
}

function selectRecentMessages(
    messages: CompanionMessage[],
): CompanionMessage[] {
    const recentMessages = messages
        .slice(-maxHistoryCount)
        .map(({ author, text }) => ({
            author,
            text: [...text].slice(0, maxMessageLength).join(""),
        }));
    while (
        recentMessages.map(({ text }) => text).join("").length >
        maxHistoryLength
    ) {
        recentMessages.shift();
    }
    return recentMessages;
}
