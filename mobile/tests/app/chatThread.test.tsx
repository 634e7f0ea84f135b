import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
    launchApp,
    openTab,
    pressControl,
    relaunchApp,
    server,
    typeText,
    waitForOpenSocket,
} from "../support/app";
import { createChat } from "../support/chat";
import {
    launchIntoChat,
    listShownTexts,
    openChat,
} from "../support/chatScreen";
import { holdRequests, network } from "../support/network";

async function sendNumberedMessages(chat, first, last) {
    for (let number = first; number <= last; number++) {
        await chat.sendMessage(chat.jonas, `Message ${number}`);
    }
}

const listLoadedTexts = () =>
    screen
        .getByTestId("message-list")
        .props.data.flatMap(({ text }) => text ?? [])
        .reverse();

const buildTexts = (count) =>
    Array.from({ length: count }, (_value, index) => `Message ${index + 1}`);

test("a message arrives through the socket while every request hangs", async () => {
    const chat = await createChat(server);
    await launchIntoChat(chat.lena);
    await waitForOpenSocket();
    network.interceptor = (request) =>
        new Promise((_resolve, reject) =>
            request.signal.addEventListener("abort", reject),
        );

    await chat.sendMessage(chat.jonas, "Coffee first?");

    await waitFor(() => expect(listShownTexts()).toEqual(["Coffee first?"]));
});

test("a screen reader announces a message that arrives in the open chat", async () => {
    const chat = await createChat(server);
    await launchIntoChat(chat.lena);
    await waitForOpenSocket();

    await chat.sendMessage(chat.jonas, "See you soon");

    await waitFor(() =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            "Jonas: See you soon",
        ),
    );
});

test("reconnecting catches up on more than one page of missed messages, in order", async () => {
    const chat = await createChat(server);
    await sendNumberedMessages(chat, 1, 1);
    const app = await launchIntoChat(chat.lena);
    app.setOnline(false);
    await sendNumberedMessages(chat, 2, 70);

    app.setOnline(true);

    await waitFor(() => expect(listLoadedTexts()).toEqual(buildTexts(70)));
});

test("scrolling up loads earlier messages", async () => {
    const chat = await createChat(server);
    await sendNumberedMessages(chat, 1, 60);
    await launchIntoChat(chat.lena);
    expect(listLoadedTexts()).toHaveLength(50);

    fireEvent(screen.getByTestId("message-list"), "endReached");

    await waitFor(() => expect(listLoadedTexts()).toEqual(buildTexts(60)));
});

test("the draft and the latest messages survive a relaunch without the network", async () => {
    const chat = await createChat(server);
    await sendNumberedMessages(chat, 1, 2);
    const app = await launchIntoChat(chat.lena);
    await typeText("Message", "I was thinking");
    app.setOnline(false);
    await waitFor(async () =>
        expect(await AsyncStorage.getItem("persist:chatDrafts")).toContain(
            "thinking",
        ),
    );

    await relaunchApp();
    await openChat();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(
        "I was thinking",
    );
    expect(listShownTexts()).toEqual(buildTexts(2));
});

test("text past 2,000 characters stays in the field and cannot be sent", async () => {
    await launchIntoChat((await createChat(server)).lena);

    await typeText("Message", "😀".repeat(2000));
    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
    await typeText("Message", "😀".repeat(2001));

    expect(
        screen.getByText("Too long to send: 2001 of 2000 characters"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("the open chat closes and leaves the list when the partner blocks", async () => {
    const chat = await createChat(server);
    await chat.sendMessage(chat.jonas, "Hello");
    await launchIntoChat(chat.lena);

    await chat.jonas.put(`/blocks/${chat.lena.id}`);

    await pressControl("Back to chats");
    expect(await screen.findByText("No connections yet")).toBeOnTheScreen();
});

test("a chat that has not loaded can be blocked", async () => {
    const chat = await createChat(server);
    holdRequests(({ url }) => url.includes(`/chats/${chat.chatId}`));
    await launchApp({ user: chat.lena });
    await openTab("Chats");
    await pressControl(/^Jonas, /);

    await pressControl("Block");

    await waitFor(async () =>
        expect((await chat.lena.get("/chats")).items).toEqual([]),
    );
});
