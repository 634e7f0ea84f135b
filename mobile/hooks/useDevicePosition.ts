import { baseApi } from "@/api/baseApi";
import type { Coordinates } from "@/api/generated";
import { findPosition } from "@/services/location/findPosition";
import type { Services } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import type { PermissionResult } from "@/services/types";

interface DevicePosition {
    permission: PermissionResult;
    /** Absent without permission or without a fix. */
    position?: Coordinates;
}

/** A query, so that screens share one fix and read it again when the member returns from the settings app. */
const positionApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        getDevicePosition: build.query<DevicePosition, void>({
            async queryFn(_argument, { extra }) {
                const { location } = extra as Services;
                const permission = await location.getPermission();
                const fix =
                    permission === "granted"
                        ? await findPosition(location)
                        : null;
                const position = fix
                    ? { lat: fix.lat, lng: fix.lng }
                    : undefined;
                return { data: { permission, position } };
            },
        }),
    }),
});

/** Reads the phone's position. Only `requestPosition` shows the system dialog. */
export function useDevicePosition() {
    const { location, links } = useServices();
    const { data, isFetching, refetch } =
        positionApi.useGetDevicePositionQuery();

    /** Asks for the permission, or opens the settings app once the system no longer asks. */
    async function requestPosition(): Promise<Coordinates | undefined> {
        if (data?.permission === "blocked") {
            await links.openSettings();
            return undefined;
        }
        await location.requestPermission();
        return (await refetch()).data?.position;
    }

    return {
        /** Undefined until the first reading has finished. */
        permission: data?.permission,
        position: data?.position,
        isLocating: isFetching,
        requestPosition,
    };
}
