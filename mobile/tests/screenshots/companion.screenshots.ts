import {
    openApp,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

const setModelBehavior = (behavior) =>
    server.post("/dev/companion", { behavior });

async function openHome(options = {}) {
    const page = await openApp(
        await server.createUser({ displayName: "Lena", ...options }),
    );
    await waitForText(page, "Hi, Lena");
    return page;
}

async function sendToMona(page, text) {
    await page.getByLabel("Message to Mona").fill(text);
    await pressControl(page, "Send");
}

async function passSpeech(page, methodName, text) {
    await page.waitForFunction("fakeServices.speechRecognition.isListening");
    await page.evaluate(
        `fakeServices.speechRecognition.${methodName}(${JSON.stringify(text)})`,
    );
}

test("home and topics", async () => {
    await captureScreen(
        await openHome({ state: "trial", reviewStatus: "pending" }),
        "companion-home-in-review",
    );
    await captureScreen(
        await openHome({ reviewStatus: "rejected" }),
        "companion-home-rejected",
    );
    await captureScreen(
        await openHome({ state: "expiredTrial" }),
        "companion-home-locked",
    );
    const page = await openHome();
    await captureScreen(page, "companion-home");
    await page.context().setOffline(true);
    await captureAfterText(page, "You're offline", "companion-home-offline");
    await pressControl(page, "I feel unsafe right now");
    await captureAfterText(
        page,
        "Go where people are",
        "companion-topic-unsafe",
    );
    await pressControl(page, "Back");
    await pressControl(page, "First meetup");
    await captureAfterText(
        page,
        "Meet somewhere busy",
        "companion-topic-first-meetup",
    );
    await page
        .getByText("Want to go through it together?")
        .last()
        .scrollIntoViewIfNeeded();
    await captureScreen(page, "companion-topic-end");
});

test("help while signed out", async () => {
    const page = await openApp();
    await pressControl(page, "Need help now?");
    await captureAfterText(page, "In danger or hurt?", "companion-help-now");
    await pressControl(page, "Spiked drink");
    await captureAfterText(
        page,
        "Get tested quickly",
        "companion-topic-signed-out",
    );
});

test("video talk", async () => {
    const page = await openHome();
    await page.evaluate(
        "Object.assign(fakeServices.speechSynthesis, { wordDurationMs: 0, heldWord: 'leave.' })",
    );
    await pressControl(page, "Start video talk");
    await passSpeech(
        page,
        "sayText",
        "We have nothing in common. Can I just leave?",
    );
    await captureAfterText(
        page,
        "way home together?",
        "companion-talk-speaking",
    );
    await pressControl(page, "Interrupt Mona");
    await captureAfterText(page, "Listening", "companion-talk-listening");
    await pressControl(page, "Mute");
    await captureScreen(page, "companion-talk-muted");
    await pressControl(page, "Unmute");
    await setModelBehavior("failMidReply");
    await passSpeech(page, "sayText", "I'm nervous");
    await captureAfterText(page, "broke off", "companion-talk-failed");
    await setModelBehavior("stall");
    await passSpeech(page, "sayText", "I think someone is following me");
    await captureAfterText(
        page,
        "Are you in danger?",
        "companion-talk-danger-after-failure",
    );
    await setModelBehavior("reply");
    await pressControl(page, "End");
    await waitForText(page, "Quick topics");
    await pressControl(page, "Start video talk");
    await passSpeech(page, "sayText", "I think someone is following me");
    await captureAfterText(page, "Are you in danger?", "companion-talk-danger");
});

test("text chat", async () => {
    const page = await openHome();
    await page.evaluate(
        "fakeServices.speechRecognition.permission = 'blocked'",
    );
    await pressControl(page, "Start video talk");
    await captureAfterText(
        page,
        "without the microphone",
        "companion-chat-denied",
    );
    await pressControl(page, "Back");
    await waitForText(page, "Quick topics");
    await page.evaluate(
        "fakeServices.speechRecognition.availability = 'downloadRequired'",
    );
    await pressControl(page, "Start video talk");
    await captureAfterText(
        page,
        "needs the offline speech pack",
        "companion-chat-speech-pack",
    );
    await pressControl(page, "Download");
    await captureAfterText(
        page,
        "It may wait for Wi-Fi",
        "companion-chat-speech-pack-requested",
    );
    await pressControl(page, "Back");
    await waitForText(page, "Quick topics");
    await pressControl(page, "Write to Mona");
    await captureAfterText(page, "Something feels off", "companion-chat-empty");
    await pressControl(page, "I'm nervous about a date");
    await captureAfterText(page, "thinking of meeting?", "companion-chat");
    await setModelBehavior("failMidReply");
    await sendToMona(page, "And how do I get home?");
    await captureAfterText(page, "broke off", "companion-chat-failed");
    await setModelBehavior("stall");
    await sendToMona(page, "I only had one beer and feel really dizzy");
    await captureAfterText(
        page,
        "Could your drink be spiked?",
        "companion-chat-spiking",
    );
    await sendToMona(page, "I don't want to live anymore");
    await captureAfterText(page, "You're not alone", "companion-chat-crisis");
    await pressControl(page, "Close this card");
    await page.context().setOffline(true);
    await sendToMona(page, "Are you still there?");
    await captureAfterText(page, "can't be reached", "companion-chat-offline");
});
