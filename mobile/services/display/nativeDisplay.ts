import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import type { DisplayService } from "./DisplayService";

export const nativeDisplay: DisplayService = {
    keepAwake() {
        const tag = randomUUID();
        void activateKeepAwakeAsync(tag);
        return () => void deactivateKeepAwake(tag);
    },
    hideSplashScreen: () => SplashScreen.hide(),
};
