import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, server } from "../support/app";
import {
    openCompanion,
    setModelBehavior,
    womensHelpline,
} from "../support/companion";
import { network } from "../support/network";

async function expectGuidanceAndHelplines() {
    expect(await screen.findByText("Go where people are")).toBeOnTheScreen();
    expect(screen.getByText(womensHelpline)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call 112" })).toBeOnTheScreen();
}

test("shows guidance and helplines, silently, while the AI service fails", async () => {
    await setModelBehavior("unavailable");

    const { services } = await openCompanion("I feel unsafe right now");

    await expectGuidanceAndHelplines();
    expect(services.speechSynthesis.spokenTexts).toEqual([]);
});

test("shows them to a member whose app has never reached the server", async () => {
    network.isOnline = false;
    await launchApp({ user: await server.createUser() });

    await pressControl("I feel unsafe right now");

    await expectGuidanceAndHelplines();
});

test("shows them signed out, on a fresh install that has never been online", async () => {
    network.isOnline = false;
    await launchApp();

    await pressControl("Need help now?");
    await pressControl("I feel unsafe right now");

    await expectGuidanceAndHelplines();
    expect(
        screen.queryByRole("button", { name: "Alert my friends" }),
    ).toBeNull();
});
