import type { ExpoConfig } from "expo/config";

export default {
    name: "Isara preview",
    slug: "isara-preview",
    platforms: ["web"],
    userInterfaceStyle: "automatic",
} satisfies ExpoConfig;
