import { screen } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { createChat } from "../support/chat";
import { openChat } from "../support/chatScreen";

test("a message raises the tab badge from another tab, and reading it clears the badge", async () => {
    const chat = await createChat(server);
    await launchApp({ user: chat.lena });

    await chat.sendMessage(chat.jonas, "Hello");
    await screen.findByRole("tab", { name: "Chats, 1 unread" });
    await openChat();
    await pressControl("Back");

    expect(await screen.findByRole("tab", { name: "Chats" })).toBeOnTheScreen();
});

test("the Chats tab is locked after the trial", async () => {
    await launchApp({
        user: await server.createUser({ state: "expiredTrial" }),
    });

    await openTab("Chats");

    expect(
        await screen.findByRole("button", { name: "Verify ID" }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("No connections yet")).toBeNull();
});
