import type { ExpoConfig } from "expo/config";

export default {
    name: "Isara",
    slug: "isara",
    scheme: "isara",
    platforms: ["ios", "android"],
} satisfies ExpoConfig;
