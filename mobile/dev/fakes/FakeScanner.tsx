import type {
    ScannerCameraProps,
    ScannerService,
} from "@/services/scanner/ScannerService";
import type { PermissionResult } from "@/services/types";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { FakeSignal } from "./FakeSignal";

const lamps = [
    { cx: 14, cy: 14, r: 9 },
    { cx: 38, cy: 5, r: 6 },
    { cx: 68, cy: 10, r: 8 },
    { cx: 91, cy: 24, r: 7 },
];

export class FakeScanner implements ScannerService {
    permission: PermissionResult = "granted";
    /** Emit a payload to hold its QR code in front of the camera. */
    readonly payloads = new FakeSignal<string>();
    /** Emit to report that the camera cannot start. */
    readonly failures = new FakeSignal<void>();

    getPermission = async () => this.permission;
    requestPermission = async () => this.permission;

    Camera = (props: ScannerCameraProps) => (
        <FakeCamera
            {...props}
            payloads={this.payloads}
            failures={this.failures}
        />
    );
}

/** Draws a tablet on a bar counter. */
function FakeCamera({
    onScan,
    onError,
    payloads,
    failures,
}: ScannerCameraProps & Pick<FakeScanner, "payloads" | "failures">) {
    useEffect(() => failures.subscribe(onError), [failures, onError]);
    useEffect(() => payloads.subscribe(onScan), [payloads, onScan]);
    return (
        <Svg
            testID="camera"
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
            viewBox="0 0 100 100"
            preserveAspectRatio="xMidYMid slice"
        >
            <Rect width={100} height={100} fill="#2B2622" />
            {lamps.map((lamp) => (
                <Circle key={lamp.cx} {...lamp} fill="#F2B266" opacity={0.22} />
            ))}
            <Rect y={72} width={100} height={28} fill="#5A3E2B" />
            <Rect x={28} y={25} width={44} height={53} rx={4} fill="#101414" />
            <Rect x={31} y={28} width={38} height={47} rx={2} fill="#F6F9F8" />
            <Path
                d="M38 35h7v7h-7zM55 35h7v7h-7zM38 52h7v7h-7z"
                fill="none"
                stroke="#122325"
                strokeWidth={2}
            />
            <Path
                d="M40 37h3v3h-3zM57 37h3v3h-3zM40 54h3v3h-3zM48 34h3v6h-3zM37 45h6v3h-6zM46 44h6v3h-6zM49 47h3v6h-3zM55 45h8v3h-8zM54 51h3v6h-3zM60 51h3v9h-3zM48 57h6v3h-6z"
                fill="#122325"
            />
            <Rect x={39} y={65} width={22} height={4} rx={2} fill="#146166" />
        </Svg>
    );
}
