import { screen, waitFor } from "@testing-library/react-native";
import { pressControl } from "../support/app";
import { openTalk, sayToMona, waitUntilListening } from "../support/companion";
import { network } from "../support/network";

const question = "Can I just leave?";
const replySentences = [
    "You don't owe anyone a reason to leave.",
    "Shall we look at your way home together?",
];

/** Opens a talk in which Mona is in the middle of her greeting. */
async function openTalkWhileSpeaking() {
    const app = await openTalk(
        ({ speechSynthesis }) => (speechSynthesis.heldWord = "Mona."),
    );
    await screen.findByText("Tap Mona to interrupt");
    await waitFor(() =>
        expect(app.services.speechSynthesis.isSpeaking).toBe(true),
    );
    return app;
}

test("Mona answers aloud and listens again, and never does both at once", async () => {
    const overlaps = [];
    const { services } = await openTalk(
        ({ speechRecognition, speechSynthesis }) => {
            const speakText = speechSynthesis.speakText.bind(speechSynthesis);
            speechSynthesis.speakText = async (text, options) => {
                overlaps.push(speechRecognition.isListening);
                await speakText(text, options);
                overlaps.push(speechRecognition.isListening);
            };
        },
    );

    await sayToMona(services, question);
    await waitUntilListening(services);

    expect(services.speechSynthesis.spokenTexts.slice(-2)).toEqual(
        replySentences,
    );
    expect(screen.getByText(replySentences.join(" "))).toBeOnTheScreen();
    expect(new Set(overlaps)).toEqual(new Set([false]));
});

test("the first sentence is spoken while the stream is still open", async () => {
    const frame = `data: ${JSON.stringify({ type: "text", text: "First one. Second" })}\n\n`;
    network.interceptor = async (request, send) =>
        request.url.endsWith("/reply")
            ? new Response(
                  new ReadableStream({
                      start(stream) {
                          stream.enqueue(Buffer.from(frame));
                          request.signal.addEventListener("abort", () =>
                              stream.close(),
                          );
                      },
                  }),
              )
            : send();
    const { services } = await openTalk();

    await sayToMona(services, question);

    await waitFor(() =>
        expect(services.speechSynthesis.spokenTexts.at(-1)).toBe("First one."),
    );
    expect(await screen.findByText("Thinking")).toBeOnTheScreen();
});

test("the member's words are captioned while she speaks", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);

    services.speechRecognition.sayPartialText("Can I just");

    expect(await screen.findByText("You: Can I just")).toBeOnTheScreen();
});

test("a tap on Mona stops her voice and opens the microphone", async () => {
    const { services } = await openTalkWhileSpeaking();

    await pressControl("Interrupt Mona");

    await waitUntilListening(services);
    expect(services.speechSynthesis.isSpeaking).toBe(false);
    expect(services.speechSynthesis.spokenTexts).toEqual(["Hi, I'm Mona."]);
});

test("Emergency silences Mona", async () => {
    const { services } = await openTalkWhileSpeaking();

    await pressControl("Emergency");

    await waitFor(() =>
        expect(services.speechSynthesis.isSpeaking).toBe(false),
    );
});

test("Mona stays silent and the microphone closed after Emergency", async () => {
    const { services } = await openTalkWhileSpeaking();
    await pressControl("Emergency");
    await screen.findByRole("button", { name: "Send alarm" });

    await pressControl(/^(Back|Close)$/);

    await screen.findByText("Your microphone is off");
    expect(services.speechSynthesis.spokenTexts).toEqual(["Hi, I'm Mona."]);
});

test("Mute closes the microphone until Unmute", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);

    await pressControl("Mute");
    expect(services.speechRecognition.isListening).toBe(false);
    await pressControl("Unmute");

    await waitUntilListening(services);
});

test("the microphone closes in the background", async () => {
    const { services, setForeground } = await openTalk();
    await waitUntilListening(services);

    setForeground(false);

    await waitFor(() =>
        expect(services.speechRecognition.isListening).toBe(false),
    );
});

test("the screen stays awake until End, which also closes the microphone", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);
    expect(services.display.keepAwakeCount).toBe(1);

    await pressControl("End");

    await waitFor(() => expect(services.display.keepAwakeCount).toBe(0));
    expect(services.speechRecognition.isListening).toBe(false);
});

test("switching to typing keeps the conversation", async () => {
    const { services } = await openTalk();
    await sayToMona(services, question);

    await pressControl("Type");

    expect(await screen.findByText(question)).toBeOnTheScreen();
    expect(await screen.findByText(replySentences.join(" "))).toBeOnTheScreen();
});

test("112 can be called when nothing was detected", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);

    await pressControl("Call 112");

    expect(services.links.openedUrls).toEqual(["tel:112"]);
});

// The self-harm card offers the crisis line, so it has no 112 button of its own.
test.each([
    ["I don't want to live anymore", /Krisendienste Bayern/, 1],
    ["Someone is following me", "Are you in danger?", 2],
])(
    "the 112 control stays visible beside the emergency card for %j",
    async (text, expectedCardText, expectedButtonCount) => {
        const { services } = await openTalk();

        await sayToMona(services, text);

        expect(await screen.findByText(expectedCardText)).toBeOnTheScreen();
        expect(
            screen.getAllByRole("button", { name: "Call 112" }),
        ).toHaveLength(expectedButtonCount);
    },
);

test("words that Mute cuts off still bring the emergency card", async () => {
    const { services } = await openTalk();
    await waitUntilListening(services);
    services.speechRecognition.sayPartialText("Someone is following me");

    await pressControl("Mute");

    expect(await screen.findByText("Are you in danger?")).toBeOnTheScreen();
});

test("Write to Mona under a card's guidance returns to the same conversation, as text", async () => {
    const { services } = await openTalk();
    await sayToMona(services, "Someone is following me");
    await pressControl("What to do");

    await pressControl(/^Write to Mona/);

    await screen.findByLabelText("Message to Mona");
    expect(screen.getByText("Someone is following me")).toBeOnTheScreen();
});
