import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, pressControl, server, typeText } from "./app";

export const womensHelpline = "Hilfetelefon Gewalt gegen Frauen";

/** Takes "reply", "unavailable", "stall" or "failMidReply". */
export function setModelBehavior(behavior) {
    return server.post("/dev/companion", { behavior });
}

/** Launches the app for a new member and presses a button of the Companion tab. */
export async function openCompanion(buttonLabel, prepareServices?) {
    const user = await server.createUser();
    const app = await launchApp({
        user,
        prepareServices(services) {
            services.speechSynthesis.wordDurationMs = 0;
            prepareServices?.(services);
        },
    });
    await pressControl(buttonLabel);
    return { ...app, user };
}

export const openTalk = (prepareServices?) =>
    openCompanion("Start video talk", prepareServices);

export async function sendToMona(text) {
    await typeText("Message to Mona", text);
    await pressControl("Send");
}

export function waitUntilListening({ speechRecognition }) {
    return waitFor(() => expect(speechRecognition.isListening).toBe(true));
}

export async function sayToMona(services, text) {
    await waitUntilListening(services);
    services.speechRecognition.sayText(text);
    await screen.findByText(`You: ${text}`);
}
