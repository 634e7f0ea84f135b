import { useIsVerified } from "@/hooks/useIsVerified";
import { useCurrentRoute } from "@/navigation/useCurrentRoute";
import { ConnectedSheet } from "@/screens/discover/ConnectedSheet";
import {
    connectionShown,
    deckReset,
    selectPendingConnectionId,
} from "@/store/discoverSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useEffect } from "react";

/** On any other screen the sheet waits, so that it never covers an alarm, a talk or a form. */
const interruptibleRouteNames = ["Companion", "Discover", "Chats", "Venues"];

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
