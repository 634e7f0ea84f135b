import { App } from "@/App";
import { FakePush } from "@/dev/fakes/FakePush";
import { createNativeServices } from "@/services/createNativeServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

// The dev server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = {
    ...createNativeServices(
        `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`,
    ),
    push: new FakePush(),
};

registerRootComponent(() => <App services={services} />);
