import { openApp, openTab, pressControl } from "../browser/support/browser";

export async function openChatWithJonas(user) {
    const page = await openApp(user);
    await openTab(page, "Chats");
    await pressControl(page, /^Jonas, /);
    return page;
}
