import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { launchOnSafetyTab, sendAlarm } from "../support/alarmScreen";
import {
    launchApp,
    openTab,
    pressControl,
    server,
    storeSession,
} from "../support/app";
import { createMeetupFixture, getTimeInMinutes } from "../support/meetup";
import { holdRequests, network } from "../support/network";
import {
    openSettings,
    waitForClearedDevice,
    welcomeLabel,
} from "../support/settingsScreen";

test("a chosen language applies to the app and reaches the server", async () => {
    const user = await server.createUser();
    await openSettings(user);
    await pressControl("Language, English");

    await pressControl("Deutsch", "radio");

    expect(await screen.findByText("Konto und Daten")).toBeOnTheScreen();
    await waitFor(async () =>
        expect((await user.get("/me")).locale).toBe("de"),
    );
});

test.each([
    ["verified", 0],
    ["moderator", 1],
])("a %s account has %i Moderation rows", async (state, expectedRowCount) => {
    await openSettings(await server.createUser({ state }));

    expect(
        screen.queryAllByRole("button", { name: "Moderation" }),
    ).toHaveLength(expectedRowCount);
});

test("the export is offered as a JSON file", async () => {
    const user = await server.createUser();
    const { services } = await openSettings(user);
    await pressControl("Download your data");

    await pressControl("Create file");

    await waitFor(() => expect(services.fileShare.sharedFiles).toHaveLength(1));
    expect(
        JSON.parse(services.fileShare.sharedFiles[0].contents).account.email,
    ).toBe(user.email);
});

test("a launch deletes the export of an earlier one", async () => {
    const { services } = await launchApp({
        user: await server.createUser(),
        prepareServices: ({ fileShare }) =>
            fileShare.shareJsonFile("isara.json", "{}"),
    });

    await waitFor(() => expect(services.fileShare.sharedFiles).toEqual([]));
});

test("sign-out clears the image cache", async () => {
    const { services } = await openSettings(await server.createUser());
    await pressControl("Sign out");

    await pressControl("Yes, sign out");

    await waitFor(() => expect(services.photos.cacheClearCount).toBe(1));
});

test.each(["Sign out", "Sign out everywhere"])(
    "%s revokes the session and clears the device",
    async (label) => {
        const user = await server.createUser({ displayName: "Zenobia" });
        await openSettings(user);
        await pressControl(label);

        await pressControl("Yes, sign out");

        await screen.findByText(welcomeLabel);
        await expect(user.get("/me")).rejects.toThrow("401");
        await waitForClearedDevice(user);
    },
);

test("an offline sign-out says that it failed and offers to clear the device", async () => {
    const { setOnline } = await openSettings(await server.createUser());
    setOnline(false);
    await pressControl("Sign out");
    await pressControl("Yes, sign out");

    await pressControl("Clear this phone anyway");

    expect(await screen.findByText(welcomeLabel)).toBeOnTheScreen();
});

test("the data of an expired session can be removed without signing in", async () => {
    const user = await server.createUser();
    await storeSession(user);
    await user.delete("/auth/sessions");
    await launchApp();
    await pressControl("Remove my data");

    await pressControl("Remove data");

    await waitForClearedDevice(user);
});

test("the data of an expired session cannot be removed while a timer is armed", async () => {
    const { lena, planMeetup } = await createMeetupFixture(server);
    await planMeetup({ timerDeadline: getTimeInMinutes(180) });
    await openSettings(lena);
    await pressControl("Sign out");
    await screen.findByText("Your safety timer is running");

    await lena.delete("/auth/sessions");

    await screen.findByText(/You've been signed out/);
    expect(screen.queryByText("Remove my data")).toBeNull();
});

test("settings name the current visibility", async () => {
    await openSettings(await server.createUser());
    await pressControl("Who can see you, Everyone verified");
    await pressControl(/^Hidden/, "radio");

    await pressControl("Back");

    expect(
        await screen.findByRole("button", { name: "Who can see you, Hidden" }),
    ).toBeOnTheScreen();
});

test("sign-out waits until an armed timer is confirmed", async () => {
    const { lena, planMeetup } = await createMeetupFixture(server);
    await planMeetup({ timerDeadline: getTimeInMinutes(180) });
    await openSettings(lena);

    await pressControl("Sign out");

    await screen.findByText("Your safety timer is running");
    expect(screen.queryByText("Yes, sign out")).toBeNull();
    await pressControl("I'm okay");
    expect(await screen.findByText("Yes, sign out")).toBeOnTheScreen();
});

test("an account stored at version 1 stays signed in", async () => {
    await storeSession(await server.createUser());
    const storedAccount = JSON.parse(
        await AsyncStorage.getItem("persist:account"),
    );
    expect(JSON.parse(storedAccount._persist).version).toBe(1);

    await launchApp();

    expect(await screen.findByTestId("tab-Safety")).toBeOnTheScreen();
});

test("an alarm raised during a slow sign-out stays queued", async () => {
    await launchOnSafetyTab();
    network.interceptor = async (request, send) => {
        if (request.url.endsWith("/alarms")) {
            throw new TypeError("Network request failed");
        }
        return send();
    };
    const resumeRevocation = holdRequests(({ method }) => method === "DELETE");
    await openTab("Companion");
    await pressControl("Profile and settings");
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
    await pressControl("Close");
    await pressControl("Back");
    await openTab("Safety");
    await sendAlarm();

    resumeRevocation();

    expect(await screen.findByText(/as soon as you sign in/)).toBeOnTheScreen();
});
