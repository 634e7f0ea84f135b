import type { ExpoConfig } from "expo/config";

const brandColor = "#146166";
const applicationId = "de.isara.app";
const cameraPermission =
    "Isara uses the camera to scan a venue's check-in code.";
const microphonePermission =
    "Isara listens while you talk with Mona. Your voice stays on this phone.";

export default {
    name: "Isara",
    slug: "isara",
    scheme: "isara",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    extra: { apiUrl: process.env.API_URL },
    ios: {
        bundleIdentifier: applicationId,
        infoPlist: {
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        },
    },
    android: { package: applicationId, allowBackup: false },
    plugins: [
        ["expo-camera", { cameraPermission, microphonePermission }],
        ["expo-splash-screen", { backgroundColor: brandColor }],
    ],
} satisfies ExpoConfig;
