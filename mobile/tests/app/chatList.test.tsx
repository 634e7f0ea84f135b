import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import {
    launchApp,
    openTab,
    pressControl,
    relaunchApp,
    server,
} from "../support/app";
import { createChat } from "../support/chat";
import { openChat } from "../support/chatScreen";
import { holdRequests } from "../support/network";

test("a message raises the tab badge from another tab, and reading it clears the badge", async () => {
    const chat = await createChat(server);
    await launchApp({ user: chat.lena });

    await chat.sendMessage(chat.jonas, "Hello");
    await screen.findByRole("tab", { name: "Chats, 1 unread" });
    await openChat();
    await pressControl("Back");

    expect(await screen.findByRole("tab", { name: "Chats" })).toBeOnTheScreen();
});

test("a message is marked as read as soon as its page has loaded", async () => {
    const chat = await createChat(server);
    await chat.sendMessage(chat.jonas, "Hello");
    holdRequests(({ url }) => url.includes("since="));
    await launchApp({ user: chat.lena });

    await openChat();

    await waitFor(async () =>
        expect((await chat.lena.get("/chats")).items[0].unreadCount).toBe(0),
    );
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

test("a trial member's empty list leads to the ID check", async () => {
    await launchApp({ user: await server.createUser({ state: "trial" }) });
    await openTab("Chats");
    await screen.findByText(/^Once your ID is verified/);

    await pressControl("Verify ID");

    expect(await screen.findByText("Show that you're you")).toBeOnTheScreen();
});

test("an offline launch shows the stored list and says that it may be outdated", async () => {
    const chat = await createChat(server);
    await chat.sendMessage(chat.jonas, "Hello");
    const { setOnline } = await launchApp({ user: chat.lena });
    await waitFor(async () =>
        expect(await AsyncStorage.getItem("persist:chatList")).toContain(
            "Hello",
        ),
    );
    setOnline(false);

    await relaunchApp();
    await openTab("Chats");

    await screen.findByText("We can't load new messages right now.");
    expect(screen.getByText("Hello")).toBeOnTheScreen();
});
