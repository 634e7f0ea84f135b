import { screen } from "@testing-library/react-native";
import { launchApp, server, storeSession } from "../support/app";
import { network } from "../support/network";

test("a new install opens on the welcome screen", async () => {
    await launchApp();

    expect(await screen.findByText("isara")).toBeOnTheScreen();
});

test("the first screen renders from stored state while every request hangs", async () => {
    await storeSession(await server.createUser());
    network.interceptor = (request) =>
        new Promise((_resolve, reject) =>
            request.signal.addEventListener("abort", reject),
        );

    await launchApp();

    expect(await screen.findByTestId("tab-Companion")).toBeSelected();
});

test("a revoked session returns to the welcome screen with a notice", async () => {
    const user = await server.createUser();
    await storeSession(user);
    await user.delete("/auth/sessions");

    await launchApp();

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});
