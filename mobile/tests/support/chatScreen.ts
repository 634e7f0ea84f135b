import { screen } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, typeText } from "./app";

export async function openChat() {
    await openTab("Chats");
    await pressControl(/^Jonas, /);
    await screen.findByLabelText("Message");
}

/** Launches the app as `user`, and opens the chat with Jonas. */
export async function launchIntoChat(user) {
    const app = await launchApp({ user });
    await openChat();
    return app;
}

export async function submitMessage(text) {
    await typeText("Message", text);
    await pressControl("Send");
}

/** Returns the texts of the rendered messages in reading order. The list is inverted. */
export function listShownTexts() {
    return screen
        .queryAllByLabelText(/^(You|Jonas), \d\d:\d\d: /)
        .map(({ props }) => props.children)
        .reverse();
}
