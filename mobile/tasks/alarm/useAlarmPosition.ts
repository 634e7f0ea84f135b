import type { Position } from "@/services/location/LocationService";
import { useServices } from "@/services/ServicesContext";
import { selectIsSignedIn } from "@/store/accountSlice";
import {
    positionMeasured,
    selectDeviceAlarm,
    selectLocationPermission,
} from "@/store/alarmSlice";
import { uploadAlarmPosition } from "@/store/alarmThunks";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useEffect } from "react";
import { startRepeating } from "./startRepeating";

const uploadDelayMs = 3000;

/** Measures and uploads the position of this device's alarm. Sending the alarm never waits for it. */
export function useAlarmPosition(): void {
    const dispatch = useAppDispatch();
    const { location } = useServices();
    const { id, phase } = useAppSelector(selectDeviceAlarm) ?? {};
    const permission = useAppSelector(selectLocationPermission);
    const isForeground = useAppSelector(selectIsForeground);
    const isSignedIn = useAppSelector(selectIsSignedIn);

    // A watch that started without permission reports nothing, so a change of permission restarts it.
    useEffect(() => {
        if (!id || !isForeground) {
            return;
        }
        function storePosition(position: Position | null) {
            if (position) {
                dispatch(positionMeasured(position));
            }
        }
        void location.getLastKnownPosition().then(storePosition);
        return location.watchPosition(storePosition);
    }, [dispatch, location, id, isForeground, permission]);

    useEffect(() => {
        if (phase !== "sent" || !isSignedIn) {
            return;
        }
        let uploadedMeasuredAt = 0;
        return startRepeating(async () => {
            uploadedMeasuredAt = await dispatch(
                uploadAlarmPosition(uploadedMeasuredAt),
            );
        }, uploadDelayMs);
    }, [dispatch, id, phase, isSignedIn]);
}
