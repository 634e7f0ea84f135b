import { App } from "@/App";
import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { registerRootComponent } from "expo";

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

registerRootComponent(() => <App services={services} />);
