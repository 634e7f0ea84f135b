import { screen, waitFor } from "@testing-library/react-native";
import { pressControl } from "../support/app";
import {
    openTalk,
    sayToMona,
    sendToMona,
    setModelBehavior,
    waitUntilListening,
    womensHelpline,
} from "../support/companion";
import { holdRequests } from "../support/network";

const question = "Can I just leave?";

test("spoken danger brings the card, guidance and helplines while the AI service fails", async () => {
    await setModelBehavior("unavailable");
    const { services } = await openTalk();

    await sayToMona(services, "Someone is following me");

    expect(screen.getByText("Are you in danger?")).toBeOnTheScreen();
    expect(await screen.findByText("Go where people are")).toBeOnTheScreen();
    expect(screen.getByText(womensHelpline)).toBeOnTheScreen();
});

test("the emergency's guidance stays when its card is closed", async () => {
    await setModelBehavior("unavailable");
    const { services } = await openTalk();
    await sayToMona(services, "Someone is following me");
    await screen.findByText("Go where people are");

    await pressControl("Close this card");

    expect(screen.queryByText("Are you in danger?")).toBeNull();
    expect(screen.getByText("Go where people are")).toBeOnTheScreen();
});

test("the guidance stays while the answer to a later word is awaited", async () => {
    await setModelBehavior("unavailable");
    const { services } = await openTalk();
    await sayToMona(services, question);
    await screen.findByText(womensHelpline);
    holdRequests(({ url }) => url.endsWith("/reply"));

    await sayToMona(services, "Okay");

    expect(screen.getByText(womensHelpline)).toBeOnTheScreen();
});

test("Mona says so when her reply breaks off", async () => {
    await setModelBehavior("failMidReply");
    const { services } = await openTalk();

    await sayToMona(services, question);

    await waitFor(() =>
        expect(services.speechSynthesis.spokenTexts.at(-1)).toBe(
            "If you're in danger, call 112.",
        ),
    );
});

test("a missing speech pack can be downloaded from the text chat", async () => {
    const { services } = await openTalk(
        ({ speechRecognition }) =>
            (speechRecognition.availability = "downloadRequired"),
    );

    await pressControl("Download");

    expect(services.speechRecognition.requestedLanguages).toEqual(["en"]);
    expect(
        screen.getByText(/once your phone has the speech pack/),
    ).toBeOnTheScreen();
});

test("a failed download of the speech pack is named", async () => {
    await openTalk(({ speechRecognition }) =>
        Object.assign(speechRecognition, {
            availability: "downloadRequired",
            requestLanguageDownload: () => Promise.reject(new Error("error_2")),
        }),
    );

    await pressControl("Download");

    expect(await screen.findByText(/couldn't be downloaded/)).toBeOnTheScreen();
});

test.each([
    [
        "a blocked microphone",
        { permission: "blocked" },
        /without the microphone/,
    ],
    [
        "no on-device recognition",
        { availability: "unavailable" },
        /can't recognise your language offline/,
    ],
])(
    "%s leads to the text chat, with a link to settings",
    async (_name, device, expectedReason) => {
        const { services } = await openTalk(({ speechRecognition }) =>
            Object.assign(speechRecognition, device),
        );

        await pressControl("Open settings");

        expect(screen.getByText(expectedReason)).toBeOnTheScreen();
        expect(screen.getByLabelText("Message to Mona")).toBeOnTheScreen();
        expect(services.links.settingsOpenCount).toBe(1);
    },
);

test("the microphone notice disappears with the first typed message", async () => {
    await openTalk(
        ({ speechRecognition }) => (speechRecognition.permission = "blocked"),
    );
    await screen.findByText(/without the microphone/);

    await sendToMona(question);

    expect(screen.queryByText(/without the microphone/)).toBeNull();
});

test("a recogniser that fails leads to the text chat", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);

    services.speechRecognition.failRecognition();

    expect(
        await screen.findByText(/microphone isn't available/),
    ).toBeOnTheScreen();
});
