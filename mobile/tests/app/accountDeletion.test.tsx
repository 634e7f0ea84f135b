import { screen } from "@testing-library/react-native";
import { annaPhone, denizPhone } from "../support/alarm";
import {
    launchOnSafetyTab,
    queuedTitle,
    sendAlarm,
} from "../support/alarmScreen";
import {
    launchApp,
    openTab,
    pressControl,
    relaunchApp,
    server,
    storeSession,
} from "../support/app";
import { network } from "../support/network";
import { openSettings, waitForClearedDevice } from "../support/settingsScreen";

const unsendableTitle = "This alarm can't be sent";

async function confirmDeletion() {
    await pressControl("Delete account");
    await pressControl("Delete my account");
    await pressControl("Delete for good");
}

test("deletion leads to a queued alarm instead of discarding it", async () => {
    const { setOnline } = await launchOnSafetyTab();
    setOnline(false);
    await sendAlarm();
    await screen.findByText(queuedTitle);
    await pressControl("Back");
    await openTab("Companion");
    await pressControl("Profile and settings");
    await pressControl("Delete account");

    await pressControl("Delete my account");

    await screen.findByText("Your alarm hasn't been sent yet");
    expect(screen.queryByText("Delete for good")).toBeNull();
    await pressControl("Go to alarm");
    expect(await screen.findByText(queuedTitle)).toBeOnTheScreen();
});

test("a banned member can delete her account", async () => {
    const user = await server.createUser({ state: "banned" });
    await launchApp({ user });
    await pressControl(/^Account and data/);

    await confirmDeletion();

    await screen.findByText("Your account has been deleted.");
    await expect(user.get("/me")).rejects.toThrow("401");
});

test("a deletion whose response is lost clears the device after reconnecting", async () => {
    const user = await server.createUser({ displayName: "Zenobia" });
    const { setOnline } = await openSettings(user);
    network.interceptor = async (request, send) => {
        if (request.method !== "DELETE" || !request.url.endsWith("/me")) {
            return send();
        }
        setOnline(false);
        await send();
        throw new TypeError("Network request failed");
    };
    await confirmDeletion();
    await screen.findByText(/can't be reached/);

    setOnline(true);

    await screen.findByText("Your account has been deleted.");
    await waitForClearedDevice(user);
});

test("a launch after a deletion on another device clears this one", async () => {
    const user = await server.createUser();
    await storeSession(user);
    await user.delete("/me");

    await launchApp();

    await screen.findByText("Your account has been deleted.");
    await waitForClearedDevice(user);
});

async function deleteAccountWithQueuedAlarm() {
    const app = await launchOnSafetyTab();
    app.setOnline(false);
    await sendAlarm();
    await screen.findByText(queuedTitle);
    await app.user.delete("/me");
    app.setOnline(true);
    await screen.findByText(unsendableTitle);
    return app;
}

test("the queued alarm of a deleted account offers 112 and the phone's SMS, not sign-in", async () => {
    const { services } = await deleteAccountWithQueuedAlarm();

    await pressControl("Text them from my phone");

    expect(services.smsComposer.drafts).toMatchObject([
        { phones: [annaPhone, denizPhone] },
    ]);
    expect(screen.getByRole("button", { name: /112/ })).toBeOnTheScreen();
    expect(screen.queryByText(/sign in/i)).toBeNull();
});

test("the alarm of a deleted account stays unsendable after a relaunch without a connection", async () => {
    const { setOnline } = await deleteAccountWithQueuedAlarm();
    setOnline(false);

    await relaunchApp();

    expect(await screen.findByText(unsendableTitle)).toBeOnTheScreen();
});

test("ending the alarm of a deleted account clears the device", async () => {
    const { user } = await deleteAccountWithQueuedAlarm();
    await pressControl("End alarm");

    await pressControl("Yes, end it");

    await waitForClearedDevice(user);
});
