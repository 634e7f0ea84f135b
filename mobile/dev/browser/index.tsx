import { App } from "@/App";
import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

declare global {
    interface Window {
        /** Lets a browser test, or the console, drive the fake devices. */
        fakeServices: ReturnType<typeof createFakeServices>;
    }
}

const apiUrl =
    new URLSearchParams(location.search).get("api") ??
    `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
const services = createFakeServices(apiUrl);

services.links.onOpen = async (url) => {
    if (url.startsWith("http")) {
        window.open(url, "_blank");
    }
};
window.addEventListener("online", () => services.network.emit(true));
window.addEventListener("offline", () => services.network.emit(false));
document.addEventListener("visibilitychange", () =>
    services.lifecycle.emit(!document.hidden),
);
window.fakeServices = services;

// A sheet's text input calls this on blur to track the keyboard, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

registerRootComponent(() => <App services={services} />);
