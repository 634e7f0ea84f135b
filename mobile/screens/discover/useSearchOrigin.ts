import {
    type DiscoverSettings,
    useSetDiscoverLocationMutation,
} from "@/api/generated";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useCallback, useEffect } from "react";

/** Sends the phone's position when it changes, and reports whether Discover has an origin to search from. */
export function useSearchOrigin({ hasLocation, city }: DiscoverSettings) {
    const { permission, position } = useDevicePosition();
    const [setLocation, { error }] = useSetDiscoverLocationMutation();

    const sendPosition = useCallback(() => {
        if (position) {
            void setLocation({ coordinates: position });
        }
    }, [position, setLocation]);
    useEffect(sendPosition, [sendPosition]);

    function getStatus() {
        const isDenied = permission !== undefined && permission !== "granted";
        if (isDenied ? city : hasLocation) {
            return "ready";
        }
        if (permission !== undefined && !position) {
            return "cityRequired";
        }
        return error ? "failed" : "locating";
    }

    return { status: getStatus(), error, sendPosition };
}
