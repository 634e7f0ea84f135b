import { AppState } from "react-native";
import type { LifecycleService } from "./LifecycleService";

export const nativeLifecycle: LifecycleService = {
    subscribe(listener) {
        const subscription = AppState.addEventListener("change", (state) => {
            // iOS reports "inactive" under a permission dialog, when the app is still on screen.
            if (state === "active" || state === "background") {
                listener(state === "active");
            }
        });
        return () => subscription.remove();
    },
};
