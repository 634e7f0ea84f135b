import { App } from "@/App";
import { createNativeServices } from "@/services/createNativeServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

const services = createNativeServices(Constants.expoConfig?.extra?.apiUrl);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
