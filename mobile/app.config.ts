import type { ExpoConfig } from "expo/config";

const brandColor = "#146166";
const applicationId = "de.isara.app";

const permissionTexts = {
    en: {
        NSCameraUsageDescription:
            "Isara uses the camera to scan a venue's check-in code.",
        NSContactsUsageDescription:
            "Isara shows your contacts so you can pick trusted friends. The list stays on this phone.",
        NSLocationWhenInUseUsageDescription:
            "Isara shows people and venues near you, and sends your position to your friends when you raise an alarm.",
        NSMicrophoneUsageDescription:
            "Isara listens while you talk with Mona. Your voice stays on this phone.",
        NSPhotoLibraryUsageDescription:
            "Isara adds the photos you pick to your profile.",
        NSSpeechRecognitionUsageDescription:
            "Isara turns what you say to Mona into text, on this phone only.",
    },
    de: {
        NSCameraUsageDescription:
            "Isara scannt mit der Kamera den Check-in-Code eines Lokals.",
        NSContactsUsageDescription:
            "Isara zeigt deine Kontakte, damit du Vertrauenspersonen wählen kannst. Die Liste bleibt auf diesem Handy.",
        NSLocationWhenInUseUsageDescription:
            "Isara zeigt Menschen und Lokale in deiner Nähe und schickt bei einem Alarm deinen Standort an deine Vertrauenspersonen.",
        NSMicrophoneUsageDescription:
            "Isara hört zu, während du mit Mona sprichst. Deine Stimme bleibt auf diesem Handy.",
        NSPhotoLibraryUsageDescription:
            "Isara fügt die Fotos, die du auswählst, deinem Profil hinzu.",
        NSSpeechRecognitionUsageDescription:
            "Isara wandelt in Text um, was du Mona sagst, und zwar nur auf diesem Handy.",
    },
};

/** `assetDirectory` is relative to the Expo project, which differs between the production and dev entries. */
export function buildConfig(assetDirectory: string): ExpoConfig {
    const markImage = `${assetDirectory}/mark.png`;
    return {
        name: "Isara",
        slug: "isara",
        scheme: "isara",
        version: "1.1.0",
        platforms: ["ios", "android"],
        updates: { enabled: false },
        orientation: "portrait",
        userInterfaceStyle: "automatic",
        icon: `${assetDirectory}/icon.png`,
        locales: {
            en: { ios: permissionTexts.en },
            de: { ios: permissionTexts.de },
        },
        ios: {
            bundleIdentifier: applicationId,
            infoPlist: {
                ...permissionTexts.en,
                NSAppTransportSecurity: {
                    NSAllowsArbitraryLoads: false,
                    NSAllowsLocalNetworking: true,
                },
            },
        },
        android: {
            package: applicationId,
            allowBackup: false,
            // Without it, the safety timer's reminder can arrive after the deadline.
            permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
            adaptiveIcon: {
                foregroundImage: markImage,
                monochromeImage: markImage,
                backgroundColor: brandColor,
            },
            blockedPermissions: [
                "android.permission.READ_EXTERNAL_STORAGE",
                "android.permission.SYSTEM_ALERT_WINDOW",
                "android.permission.WRITE_CONTACTS",
                "android.permission.WRITE_EXTERNAL_STORAGE",
            ],
        },
        plugins: [
            "expo-camera",
            "expo-contacts",
            "expo-image-picker",
            "expo-quick-actions",
            "expo-speech-recognition",
            ["expo-localization", { supportedLocales: ["de", "en"] }],
            [
                "expo-location",
                {
                    locationAlwaysAndWhenInUsePermission: false,
                    locationAlwaysPermission: false,
                    motionUsagePermission: false,
                },
            ],
            [
                "expo-notifications",
                {
                    icon: `${assetDirectory}/notification-icon.png`,
                    color: brandColor,
                    defaultChannel: "default",
                },
            ],
            ["expo-secure-store", { faceIDPermission: false }],
            [
                "expo-splash-screen",
                {
                    image: markImage,
                    imageWidth: 200,
                    backgroundColor: brandColor,
                },
            ],
            [
                "react-native-maps",
                {
                    iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
                    androidGoogleMapsApiKey:
                        process.env.GOOGLE_MAPS_ANDROID_KEY,
                },
            ],
        ],
    };
}

export default function buildProductionConfig(): ExpoConfig {
    const apiUrl = process.env.API_URL?.replace(/\/$/, "");
    if (!apiUrl?.startsWith("https://")) {
        throw new Error("API_URL must be the https URL of the server");
    }
    return { ...buildConfig("./assets"), extra: { apiUrl } };
}
