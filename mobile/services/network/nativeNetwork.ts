import { addNetworkStateListener } from "expo-network";
import type { NetworkService } from "./NetworkService";

export const nativeNetwork: NetworkService = {
    subscribe(listener) {
        const subscription = addNetworkStateListener(({ isConnected }) =>
            listener(isConnected !== false),
        );
        return () => subscription.remove();
    },
};
