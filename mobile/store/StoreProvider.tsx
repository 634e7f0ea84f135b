import { baseApi } from "@/api/baseApi";
import { useServices } from "@/services/ServicesContext";
import { useLocales } from "expo-localization";
import { type ReactNode, useEffect, useState } from "react";
import { Provider } from "react-redux";
import { createStore } from "./createStore";
import { deviceLocaleChanged } from "./preferencesSlice";
import { restoreSession } from "./sessionThunks";

/** Renders its children once the stored state and the token are loaded. It waits for no network request. */
export function StoreProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const [{ store, persistor, rehydration }] = useState(() =>
        createStore(services),
    );
    const [isRestored, setIsRestored] = useState(false);
    const deviceLanguage = useLocales().find(
        ({ languageCode }) => languageCode === "de" || languageCode === "en",
    )?.languageCode;

    useEffect(() => {
        store.dispatch(
            deviceLocaleChanged(deviceLanguage === "de" ? "de" : "en"),
        );
    }, [store, deviceLanguage]);

    useEffect(() => {
        // An unreadable keychain leaves the member signed out, with 112 and the helplines in reach.
        void rehydration
            .then(() => store.dispatch(restoreSession()))
            .finally(() => setIsRestored(true));
        return () => {
            // Cancels the cache's timers and polls.
            store.dispatch(baseApi.util.resetApiState());
        };
    }, [store, rehydration]);

    // redux-persist writes on a timer, and timers stop in the background.
    useEffect(() => {
        persistor.persist();
        const unsubscribe = services.lifecycle.subscribe(
            () => void persistor.flush(),
        );
        return () => {
            unsubscribe();
            void persistor.flush();
            persistor.pause();
        };
    }, [persistor, services]);

    useEffect(() => {
        const { onFocus, onFocusLost, onOnline, onOffline } =
            baseApi.internalActions;
        const unsubscribers = [
            services.lifecycle.subscribe((isForeground) =>
                store.dispatch(isForeground ? onFocus() : onFocusLost()),
            ),
            services.network.subscribe((isOnline) =>
                store.dispatch(isOnline ? onOnline() : onOffline()),
            ),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [store, services]);

    return <Provider store={store}>{isRestored && children}</Provider>;
}
