import { useIsVerified } from "@/hooks/useIsVerified";
import { ConnectedSheet } from "@/screens/discover/ConnectedSheet";
import {
    connectionShown,
    deckReset,
    selectPendingConnectionId,
} from "@/store/discoverSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { NavigationContainerRefContext } from "@react-navigation/native";
import {
    useCallback,
    useContext,
    useEffect,
    useSyncExternalStore,
} from "react";

/** On any other screen the sheet waits, so that it never covers an alarm, a talk or a form. */
const interruptibleRouteNames = ["Companion", "Discover", "Chats", "Venues"];

function useCurrentRoute() {
    const container = useContext(NavigationContainerRefContext);
    const subscribe = useCallback(
        (onChange: () => void) =>
            container?.addListener("state", onChange) ?? (() => {}),
        [container],
    );
    const name = useSyncExternalStore(
        subscribe,
        () => container?.getCurrentRoute()?.name,
    );
    const params = useSyncExternalStore(
        subscribe,
        () => container?.getCurrentRoute()?.params,
    );
    return { name, params };
}

/** Announces each new connection once, to both members. */
export function DiscoverTasks() {
    const dispatch = useAppDispatch();
    const isVerified = useIsVerified();
    const connectionId = useAppSelector(selectPendingConnectionId);
    const { name = "", params = {} } = useCurrentRoute();
    const isChatOpen =
        "connectionId" in params && params.connectionId === connectionId;

    // Verification discards the passes on previews.
    useEffect(() => {
        dispatch(deckReset());
    }, [dispatch, isVerified]);

    useEffect(() => {
        if (connectionId && isChatOpen) {
            dispatch(connectionShown(connectionId));
        }
    }, [dispatch, connectionId, isChatOpen]);

    return (
        connectionId !== undefined &&
        interruptibleRouteNames.includes(name) && (
            <ConnectedSheet key={connectionId} connectionId={connectionId} />
        )
    );
}
