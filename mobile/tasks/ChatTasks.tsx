import { api } from "@/api/generated";
import { useEventSocket } from "@/hooks/useEventSocket";
import { useMessageOutbox } from "@/hooks/useMessageOutbox";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useAppDispatch } from "@/store/hooks";

/** Holds the event socket, sends the outbox, and refetches the chats that an event has changed. */
export function ChatTasks() {
    const dispatch = useAppDispatch();
    const refetchChats = () => dispatch(api.util.invalidateTags(["Chats"]));
    useEventSocket();
    useMessageOutbox();
    useServerEvent("message", () =>
        dispatch(api.util.invalidateTags(["ChatList"])),
    );
    useServerEvent("match", refetchChats);
    useServerEvent("connection", refetchChats);
    useServerEvent("account", () => dispatch(api.util.invalidateTags(["Me"])));
    return null;
}
