import type { ChatSummary } from "@/api/generated";
import { shallowEqual } from "react-redux";

type ChatProps = { chat: ChatSummary };

/** Compares a row's props by value. RTK Query shares structure by index, so a reordered list has new objects. */
export function hasSameChat(
    { chat: previous }: ChatProps,
    { chat: next }: ChatProps,
): boolean {
    return (
        previous.id === next.id &&
        previous.unreadCount === next.unreadCount &&
        previous.lastMessage?.id === next.lastMessage?.id &&
        shallowEqual(previous.partner, next.partner)
    );
}
