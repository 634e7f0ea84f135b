import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, pressControl } from "./app";

export const welcomeLabel = "Continue with email";

export async function openSettings(user) {
    const app = await launchApp({ user });
    await pressControl("Profile and settings");
    await screen.findByText("Account and data");
    return app;
}

async function readDeviceStorage() {
    return JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
}

export function waitForClearedDevice(user) {
    return waitFor(async () =>
        expect(await readDeviceStorage()).not.toMatch(
            new RegExp(`${user.id}|${user.token}|Zenobia`),
        ),
    );
}
