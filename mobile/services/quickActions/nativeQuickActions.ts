import * as QuickActions from "expo-quick-actions";
import type { QuickActionService } from "./QuickActionService";

export const nativeQuickActions: QuickActionService = {
    setEmergencyAction(title) {
        // Android ignores the symbol, and some of its launchers refuse shortcuts.
        QuickActions.setItems([
            { id: "emergency", title, icon: "symbol:staroflife.fill" },
        ]).catch(() => {});
    },
    subscribe(listener) {
        if (QuickActions.initial) {
            listener();
        }
        const subscription = QuickActions.addListener(listener);
        return () => subscription.remove();
    },
};
