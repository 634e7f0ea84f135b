import { chatPagesApi } from "@/api/chatPages";
import { useIsLocked } from "@/hooks/useIsLocked";
import { selectFirstChatPage } from "@/store/chat/listSlice";
import { useAppSelector } from "@/store/hooks";

/** Also subscribes to the list, so that events refetch it while another tab is open. */
export function useUnreadChatCount(): number {
    const isLocked = useIsLocked();
    chatPagesApi.endpoints.listChatPages.useInfiniteQuerySubscription(
        undefined,
        { skip: isLocked },
    );
    return useAppSelector((state) =>
        isLocked ? 0 : (selectFirstChatPage(state)?.unreadChatCount ?? 0),
    );
}
