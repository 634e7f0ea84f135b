import type { ComponentType } from "react";
import type { PermissionResult } from "../types";

export interface ScannerCameraProps {
    /** Called repeatedly while a QR code is in view. */
    onScan: (payload: string) => void;
    /** Called when the camera cannot start. */
    onError: () => void;
}

export interface ScannerService {
    getPermission(): Promise<PermissionResult>;
    requestPermission(): Promise<PermissionResult>;
    /** The back camera's preview. It fills its parent and runs while it is mounted. */
    Camera: ComponentType<ScannerCameraProps>;
}
