import { api } from "@/api/generated";
import { openReconnectingEventSocket } from "@/api/reconnectingEventSocket";
import { useServices } from "@/services/ServicesContext";
import { selectIsForeground, selectIsOnline } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
    eventSocketOpened,
    serverEventReceived,
} from "@/store/serverEventActions";
import { useEffect } from "react";

/** Holds the event socket while a member is signed in and the app is in the foreground. Push covers the rest. */
export function useEventSocket(): void {
    const { apiUrl } = useServices();
    const dispatch = useAppDispatch();
    const token = useAppSelector((state) => state.token);
    const isForeground = useAppSelector(selectIsForeground);
    // A change restarts the socket without waiting for its backoff.
    const isOnline = useAppSelector(selectIsOnline);

    useEffect(() => {
        if (!token || !isForeground) {
            return;
        }
        return openReconnectingEventSocket({
            apiUrl,
            token,
            onOpen() {
                dispatch(eventSocketOpened());
                // Catches up on missed events: these are all the tags that an event invalidates.
                dispatch(
                    api.util.invalidateTags([
                        "Me",
                        "Profile",
                        "Reports",
                        "Chats",
                        "Meetups",
                        "Timeline",
                        "Alarms",
                        "Alerts",
                        "Friends",
                    ]),
                );
            },
            onEvent: (event) => dispatch(serverEventReceived(event)),
            onClose({ isSessionRevoked }) {
                // The request's 401 ends the session through the one path that handles it.
                if (isSessionRevoked) {
                    dispatch(api.util.invalidateTags(["Me"]));
                }
            },
        });
    }, [apiUrl, dispatch, token, isForeground, isOnline]);
}
