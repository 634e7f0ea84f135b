import { NavigationContainerRefContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** Returns the name and params of the screen on top. Unlike `useRoute`, it also works outside a screen. */
export function useCurrentRoute() {
    const container = useContext(NavigationContainerRefContext);
    const subscribe = useCallback(
        (onChange: () => void) =>
            container?.addListener("state", onChange) ?? (() => {}),
        [container],
    );
    const name = useSyncExternalStore(
        subscribe,
        () => container?.getCurrentRoute()?.name,
    );
    const params = useSyncExternalStore(
        subscribe,
        () => container?.getCurrentRoute()?.params,
    );
    return { name, params };
}
