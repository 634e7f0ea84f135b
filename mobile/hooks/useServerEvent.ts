import type { Event, EventType } from "@/api/generated";
import { useAppDispatch } from "@/store/hooks";
import { serverEventReceived } from "@/store/serverEventActions";
import { addListener, type UnsubscribeListener } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";

/** Calls the latest `handler` for each server event of `type` while the component is mounted. */
export function useServerEvent(
    type: EventType,
    handler: (event: Event) => unknown,
): void {
    const dispatch = useAppDispatch();
    const handleEvent = useEffectEvent(handler);
    useEffect(() => {
        const listener = addListener({
            actionCreator: serverEventReceived,
            effect: ({ payload }) => {
                if (payload.type === type) {
                    handleEvent(payload);
                }
            },
        });
        // AppDispatch does not declare the listener middleware's overload.
        return dispatch(listener) as unknown as UnsubscribeListener;
    }, [dispatch, type]);
}
