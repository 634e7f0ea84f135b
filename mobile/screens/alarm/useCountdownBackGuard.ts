import { selectDeviceAlarm } from "@/store/alarmSlice";
import type { RootState } from "@/store/createStore";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "react-redux";

/**
 * Keeps the screen during the countdown: Android's back button would look like Cancel while the alarm
 * is still sent. It reads the store directly, because Cancel goes back before the next render.
 */
export function useCountdownBackGuard(): void {
    const navigation = useNavigation();
    const store = useStore<RootState>();
    useEffect(
        () =>
            navigation.addListener("beforeRemove", (event) => {
                if (
                    selectDeviceAlarm(store.getState())?.phase === "countdown"
                ) {
                    event.preventDefault();
                }
            }),
        [navigation, store],
    );
}
