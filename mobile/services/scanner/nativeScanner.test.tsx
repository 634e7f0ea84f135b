import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { nativeScanner } from "./nativeScanner";

jest.mock("expo-camera", () => ({
    CameraView: () => null,
    Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

test("a refusal that the system will not ask about again is blocked", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({
        granted: false,
        canAskAgain: false,
    });

    expect(await nativeScanner.requestPermission()).toBe("blocked");
});

test("a QR code in view reports its content", () => {
    const onScan = jest.fn();
    render(<nativeScanner.Camera onScan={onScan} onError={jest.fn()} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", {
        type: "qr",
        data: "payload",
    });

    expect(onScan).toHaveBeenCalledWith("payload");
});

test("a camera that cannot start reports an error", () => {
    const onError = jest.fn();
    render(<nativeScanner.Camera onScan={jest.fn()} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", {
        message: "camera is in use",
    });

    expect(onError).toHaveBeenCalled();
});
