import { App } from "@/App";
import { createFakeServices } from "@/dev/fakes/createFakeServices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
    act,
    cleanup,
    fireEvent,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native";
import { startDevServer } from "./devServer";
import { network } from "./network";
import { buildSessionEntries } from "./storedSession";

/** The server of the current test. Importing this module gives every test its own server and an empty device. */
export let server;

beforeEach(async () => {
    Object.assign(network, {
        isOnline: true,
        acceptsSockets: true,
        interceptor: undefined,
    });
    await AsyncStorage.clear();
    server = await startDevServer();
});

afterEach(async () => {
    cleanup();
    await server.stop();
});

/** Makes the next launch start with `user` signed in. */
export async function storeSession(user) {
    await AsyncStorage.multiSet(
        Object.entries(await buildSessionEntries(user)),
    );
}

/** Renders the whole app on the device's stored state. `prepareServices` can change the fakes first. */
export async function launchApp({
    user,
    prepareServices,
}: { user?; prepareServices? } = {}) {
    if (user) {
        await storeSession(user);
    }
    const services = createFakeServices(server.url);
    prepareServices?.(services);
    render(<App services={services} />);
    await waitFor(() =>
        expect(services.display.isSplashScreenVisible).toBe(false),
    );
    return {
        services,
        /** Switches airplane mode. */
        setOnline(isOnline) {
            network.isOnline = isOnline;
            if (!isOnline) {
                network.dropSockets();
            }
            act(() => services.network.emit(isOnline));
        },
        setForeground: (isForeground) =>
            act(() => services.lifecycle.emit(isForeground)),
    };
}

/** Ends the app's process and launches it again. */
export function relaunchApp(options?) {
    screen.unmount();
    return launchApp(options);
}

/** Presses the enabled control with the given accessibility label, once it exists. */
export async function pressControl(name, role = "button") {
    // In one step: a press on a control that has unmounted since the query is ignored.
    await waitFor(() => {
        fireEvent.press(screen.getByRole(role, { name, disabled: false }));
    });
}

/** An event that the server publishes earlier reaches the app only as refetched data. */
export function waitForOpenSocket() {
    return waitFor(() => expect(network.hasOpenSocket()).toBe(true));
}

export async function openTab(routeName) {
    fireEvent.press(await screen.findByTestId(`tab-${routeName}`));
}

export async function typeText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
