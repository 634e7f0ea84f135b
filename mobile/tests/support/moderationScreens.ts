import { launchApp, pressControl } from "./app";

/** Launches the app as `user`, and opens the screen behind one row of Settings. */
export async function launchIntoSettingsRow(user, rowName) {
    const app = await launchApp({ user });
    await pressControl("Profile and settings");
    await pressControl(new RegExp(`^${rowName}`));
    return app;
}
