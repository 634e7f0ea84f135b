import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, server, typeText } from "../support/app";
import { createChat, sendMessage } from "../support/chat";
import {
    launchIntoChat,
    listShownTexts,
    submitMessage,
} from "../support/chatScreen";

const mockRenderedTexts = [];

// Every row renders its text through Text, which is not memoized, so a row's render appears here.
jest.mock("@/components/Text/Text", () => {
    const { Text } = jest.requireActual("@/components/Text/Text");
    return {
        Text(props) {
            mockRenderedTexts.push(props.children);
            return <Text {...props} />;
        },
    };
});

const listRenderedOldTexts = () =>
    mockRenderedTexts.filter((text) => /^Old /.test(text));

async function launchIntoChatWithHistory() {
    const chat = await createChat(server);
    await chat.sendMessage(chat.jonas, "Old question");
    await chat.sendMessage(chat.lena, "Old answer");
    await launchIntoChat(chat.lena);
    // The list beneath the chat previews the last message, and changes when the unread count clears.
    await waitFor(() =>
        expect(
            screen.queryByLabelText(/unread/, { hidden: true }),
        ).not.toBeOnTheScreen(),
    );
    expect(listRenderedOldTexts()).toEqual(
        expect.arrayContaining(["Old question", "Old answer"]),
    );
    mockRenderedTexts.length = 0;
    return chat;
}

test("a keystroke re-renders no message row", async () => {
    await launchIntoChatWithHistory();

    await typeText("Message", "H");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("H");
    expect(listRenderedOldTexts()).toEqual([]);
});

test("a sent and a received message re-render no other message row", async () => {
    const chat = await launchIntoChatWithHistory();

    await submitMessage("New own");
    await screen.findByText(/^Sent /);
    await chat.sendMessage(chat.jonas, "New reply");

    await waitFor(() => expect(listShownTexts()).toContain("New reply"));
    expect(listRenderedOldTexts()).toEqual([]);
});

test("a message that reorders the list re-renders no other chat row", async () => {
    const chat = await createChat(server);
    await chat.sendMessage(chat.jonas, "Hello");
    const kim = await server.createUser({ displayName: "Kim" });
    await sendMessage(
        kim,
        await server.createConnection(chat.lena, kim),
        "Old preview",
    );
    await launchApp({ user: chat.lena });
    await openTab("Chats");
    await screen.findByText("Old preview");
    mockRenderedTexts.length = 0;

    await chat.sendMessage(chat.jonas, "New preview");

    await screen.findByText("New preview");
    expect(listRenderedOldTexts()).toEqual([]);
});
