import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressControl, server, typeText } from "../support/app";
import { createChat } from "../support/chat";
import { launchIntoChat } from "../support/chatScreen";
import { openCompanion, sendToMona } from "../support/companion";

const discardTitle = "Discard your changes?";
const noteLabel = "What happened? (optional)";

async function openDiscardSheet() {
    const app = await openCompanion("Write to Mona");
    await typeText("Message to Mona", "A draft");
    await pressControl("Back");
    await screen.findByText(discardTitle);
    return app;
}

async function openEmergencyShortcut({ quickActions }) {
    act(() => quickActions.emit());
    await screen.findByRole("button", { name: "Send alarm" });
}

const countViewsHiddenFromTalkBack = () =>
    screen.root.findAll(
        ({ type, props }) =>
            type === "View" &&
            props.collapsable === false &&
            props.importantForAccessibility === "no-hide-descendants",
    ).length;

test("a screen's sheet does not cover a screen that opens above it", async () => {
    const { services } = await openDiscardSheet();

    await openEmergencyShortcut(services);

    expect(screen.queryByText(discardTitle)).toBeNull();
});

test("an app-wide sheet gives way to Emergency and returns with its input", async () => {
    const { lena } = await createChat(server);
    const { services } = await launchIntoChat(lena);
    await pressControl("Report");
    await typeText(noteLabel, "He threatened me");

    await openEmergencyShortcut(services);
    expect(screen.queryByLabelText(noteLabel)).toBeNull();
    await pressControl(/^(Back|Close)$/);

    expect(await screen.findByLabelText(noteLabel)).toHaveDisplayValue(
        "He threatened me",
    );
});

test("TalkBack reaches the screen again only when the sheet has closed", async () => {
    await openDiscardSheet();
    const countWhileOpen = countViewsHiddenFromTalkBack();

    await pressControl("Keep editing");

    expect(countViewsHiddenFromTalkBack()).toBe(countWhileOpen - 1);
});

test("VoiceOver's escape gesture closes a sheet", async () => {
    await openDiscardSheet();

    fireEvent(screen.getByText(discardTitle), "accessibilityEscape");

    expect(screen.queryByText(discardTitle)).toBeNull();
});

test("a link that would close a draft's screen from above asks first", async () => {
    const { setOnline } = await openCompanion("Write to Mona");
    setOnline(false);
    await sendToMona("Hello");
    await typeText("Message to Mona", "A draft");
    await pressControl("First meetup");

    await pressControl("Find a safe venue");

    expect(await screen.findByText(discardTitle)).toBeOnTheScreen();
});
