import type { PermissionResult, Unsubscribe } from "../types";

export interface Position {
    lat: number;
    lng: number;
    accuracyMeters: number | null;
    /** Milliseconds since the epoch, by the device's clock. */
    measuredAt: number;
}

export interface LocationService {
    /** Never shows the system dialog. */
    getPermission(): Promise<PermissionResult>;
    requestPermission(): Promise<PermissionResult>;
    /** Resolves at once; null without permission or a cached fix. */
    getLastKnownPosition(): Promise<Position | null>;
    /** Can hang or reject: call it through `findPosition`. */
    getCurrentPosition(): Promise<Position>;
    /** Reports precise fixes while the app is in the foreground; none without permission. */
    watchPosition(listener: (position: Position) => void): Unsubscribe;
}
