import * as Location from "expo-location";
import { toPermissionResult } from "../toPermissionResult";
import type { LocationService, Position } from "./LocationService";

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
    return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyMeters: coords.accuracy,
        measuredAt: timestamp,
    };
}

export const nativeLocation: LocationService = {
    getPermission: async () =>
        toPermissionResult(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
        toPermissionResult(await Location.requestForegroundPermissionsAsync()),
    async getLastKnownPosition() {
        // The library rejects without permission.
        const location = await Location.getLastKnownPositionAsync().catch(
            () => null,
        );
        return location && toPosition(location);
    },
    getCurrentPosition: async () =>
        toPosition(
            await Location.getCurrentPositionAsync({
                accuracy: Location.Accuracy.Balanced,
                mayShowUserSettingsDialog: false,
            }),
        ),
    watchPosition(listener) {
        const subscription = Location.watchPositionAsync(
            // Android's "turn on location" dialog would cover the alarm screen.
            {
                accuracy: Location.Accuracy.High,
                timeInterval: 5000,
                // Android's default of 50 m would withhold a better fix from a member who stays in place.
                distanceInterval: 0,
                mayShowUserSettingsDialog: false,
            },
            (location) => listener(toPosition(location)),
        ).catch(() => null);
        return () => void subscription.then((active) => active?.remove());
    },
};
