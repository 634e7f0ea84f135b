import { screen } from "@testing-library/react-native";
import {
    launchApp,
    pressControl,
    relaunchApp,
    server,
    typeText,
} from "../support/app";

async function launchIntoSetup() {
    const user = await server.createUser({
        state: "trial",
        hasNoProfile: true,
    });
    return { user, ...(await launchApp({ user })) };
}

async function completeStep(nextTitle, label = "Continue") {
    await pressControl(label);
    await screen.findByText(nextTitle);
}

async function reachBioStep() {
    await typeText("First name", " Lena ");
    await completeStep("Show who you are");
    await pressControl("Add photo");
    await screen.findByRole("button", { name: /^Photo 1 of 1/ });
    await completeStep("Say a little about yourself");
}

test("setup finished offline is sent after reconnecting, and opens the tabs", async () => {
    const { user, setOnline } = await launchIntoSetup();
    setOnline(false);
    await reachBioStep();
    await completeStep("What do you enjoy?", "Skip for now");
    await pressControl("Hiking", "checkbox");
    await completeStep("Who can see you?");
    await pressControl(/^Hidden/, "radio");
    await completeStep(/saved on this phone/, "Send for review");

    setOnline(true);

    expect(await screen.findByTestId("tab-Companion")).toBeSelected();
    expect(await user.get("/me/profile")).toMatchObject({
        displayName: "Lena",
        interests: ["hiking"],
        visibility: "hidden",
        reviewStatus: "pending",
    });
});

test("setup resumes at its step with the typed text after a restart", async () => {
    await launchIntoSetup();
    await reachBioStep();
    await typeText("Bio", "Half a sentence");
    await screen.findByText("15/300");

    await relaunchApp();

    expect(await screen.findByLabelText("Bio")).toHaveDisplayValue(
        "Half a sentence",
    );
});

test("a blank name is refused beside the field", async () => {
    await launchIntoSetup();

    await pressControl("Continue");

    expect(
        await screen.findByText("Please enter your first name."),
    ).toBeOnTheScreen();
});

test("setup does not continue without a photo", async () => {
    await launchIntoSetup();
    await typeText("First name", "Lena");
    await completeStep("Show who you are");

    await pressControl("Continue");

    expect(
        await screen.findByText("Add at least one photo to continue."),
    ).toBeOnTheScreen();
});

test.each([
    ["Settings", "Sign out"],
    ["Emergency", "Call 112"],
])("%s opens during setup", async (buttonName, expectedControlName) => {
    await launchIntoSetup();

    await pressControl(buttonName);

    expect(
        await screen.findByRole("button", { name: expectedControlName }),
    ).toBeOnTheScreen();
});
