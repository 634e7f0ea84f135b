import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import { toPermissionResult } from "../toPermissionResult";
import type { ScannerCameraProps, ScannerService } from "./ScannerService";

function ScannerCamera({ onScan, onError }: ScannerCameraProps) {
    return (
        <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={onError}
        />
    );
}

export const nativeScanner: ScannerService = {
    getPermission: async () =>
        toPermissionResult(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () =>
        toPermissionResult(await Camera.requestCameraPermissionsAsync()),
    Camera: ScannerCamera,
};
