import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import type { LinkService } from "./LinkService";

export const nativeLinks: LinkService = {
    subscribe(listener) {
        void Linking.getInitialURL().then((url) => url && listener(url));
        const subscription = Linking.addEventListener("url", ({ url }) =>
            listener(url),
        );
        return () => subscription.remove();
    },
    async openUrl(url) {
        await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    async openBrowserSession(url, returnUrl) {
        await openAuthSessionAsync(url, returnUrl, {
            preferEphemeralSession: true,
        });
    },
};
