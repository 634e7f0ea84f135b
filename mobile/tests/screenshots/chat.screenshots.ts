import { nextFriday } from "date-fns/nextFriday";
import {
    openApp,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { createChat, sendMessage } from "../support/chat";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

const chatListUrl = /\/chats(\?.*)?$/;
const chatUrl = /\/chats\/[^/]+$/;

async function submitMessage(page, text) {
    await page.getByLabel("Message", { exact: true }).fill(text);
    await pressControl(page, "Send");
}

async function connectMember(user, displayName) {
    const member = await server.createUser({ displayName });
    return { member, chatId: await server.createConnection(user, member) };
}

test("list states", async () => {
    const page = await openApp(await server.createUser());
    await openTab(page, "Chats");
    await captureAfterText(page, "No connections yet", "chats-empty");

    await page.route(chatListUrl, () => {});
    await page.evaluate("localStorage.removeItem('persist:chatList')");
    await page.reload();
    await openTab(page, "Chats");
    await captureScreen(page, "chats-loading");

    await page.route(chatListUrl, (route) => route.abort());
    await page.reload();
    await openTab(page, "Chats");
    await captureAfterText(page, "No connection", "chats-error");

    const trialPage = await openApp(
        await server.createUser({ state: "trial" }),
    );
    await openTab(trialPage, "Chats");
    await captureAfterText(
        trialPage,
        "Once your ID is verified",
        "chats-trial",
    );

    const lockedPage = await openApp(
        await server.createUser({ state: "expiredTrial" }),
    );
    await openTab(lockedPage, "Chats");
    await captureScreen(lockedPage, "chats-locked");
});

test("full list", async () => {
    const chat = await createChat(server);
    for (const name of ["Mira", "Elias", "Noah"]) {
        await connectMember(chat.lena, name);
    }
    const max = await connectMember(
        chat.lena,
        "Maximilian-Alexander von Hohenberg",
    );
    await sendMessage(
        chat.lena,
        max.chatId,
        "That trail sounds lovely. Which train do you take?",
    );
    const deniz = await connectMember(chat.lena, "Deniz");
    await sendMessage(deniz.member, deniz.chatId, "Haha, fair enough");
    await chat.lena.put(`/chats/${deniz.chatId}/read-marker`, { sequence: 1 });
    await chat.sendMessage(chat.jonas, "That exhibition sounds great.");
    await chat.sendMessage(chat.jonas, "Coffee first?");
    const page = await openApp(chat.lena);
    await openTab(page, "Chats");
    await captureAfterText(page, "Coffee first?", "chats-full");

    await page.evaluate(`
        fakeServices.push.permission = "denied";
        fakeServices.lifecycle.emit(false);
    `);
    await page.evaluate("fakeServices.lifecycle.emit(true)");
    await captureAfterText(page, "Turn on", "chats-notifications-denied");

    await page.context().setOffline(true);
    await page.evaluate("fakeServices.network.emit(true)");
    await captureAfterText(page, "can't load new messages", "chats-offline");
});

test("thread states", async () => {
    const chat = await createChat(server);
    const page = await openApp(chat.lena);
    await openTab(page, "Chats");
    await captureAfterText(page, "Tap someone above", "chats-only-new");
    await page.route(chatUrl, () => {});
    await pressControl(page, "Jonas, new connection");
    await captureScreen(page, "chat-loading");
    await page.route(chatUrl, (route) =>
        route.fulfill({
            status: 500,
            json: {},
            headers: { "Access-Control-Allow-Origin": "*" },
        }),
    );
    await captureAfterText(page, "Something went wrong", "chat-error");
    await page.unroute(chatUrl);
    await captureAfterText(page, "You and Jonas are connected", "chat-empty");

    await chat.sendMessage(
        chat.jonas,
        "That exhibition sounds great. Coffee first?",
    );
    await chat.sendMessage(chat.lena, "Yes! I know a nice spot in Haidhausen.");
    await chat.sendMessage(chat.jonas, "Perfect. Friday works for me.");
    await page.getByLabel(/^Jonas, .*: Perfect/).waitFor();

    await chat.lena.post("/meetups", {
        id: crypto.randomUUID(),
        connectionId: chat.chatId,
        plan: {
            startsAt: new Date(
                nextFriday(Date.now()).setUTCHours(18, 30, 0, 0),
            ).toISOString(),
            placeText: "Café Lindenblatt",
        },
    });
    await waitForText(page, "Café Lindenblatt");
    await submitMessage(page, "See you there!");
    await captureAfterText(page, /^Sent /, "chat-full");

    await page.route("**/messages", (route) =>
        route.fulfill({
            status: 400,
            json: {},
            headers: { "Access-Control-Allow-Origin": "*" },
        }),
    );
    await submitMessage(page, "I'll bring the tickets.");
    await waitForText(page, "couldn't be sent");
    await page
        .getByLabel("Message", { exact: true })
        .fill("So much to tell. ".repeat(120));
    await captureScreen(page, "chat-refused");
    await pressControl(page, "Delete");
    await page.unroute("**/messages");

    await page.context().setOffline(true);
    await submitMessage(page, "I'm on the U5.");
    await submitMessage(page, "Five minutes late, sorry!");
    await captureAfterText(page, "No connection", "chat-offline");
    await page.context().setOffline(false);

    await chat.jonas.put(`/blocks/${chat.lena.id}`);
    await captureAfterText(page, "This chat has ended", "chat-closed");
});
