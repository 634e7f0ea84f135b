import {
    openApp,
    openPage,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import {
    connectAnna,
    createUserWithFriends,
    denizPhone,
    requestPage,
    waitForIntroductionLink,
    waitForIntroductionToken,
} from "../support/alarm";
import { captureScreen, captureWebPage } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

async function openFriends(page) {
    await openTab(page, "Safety");
    await pressControl(page, /^Trusted friends/);
}

test("adding the first friend", async () => {
    const page = await openApp(await server.createUser());
    await openFriends(page);
    await captureAfterText(page, "Who should know", "friends-empty");

    await page.evaluate("window.fakeServices.contacts.permission = 'blocked'");
    await pressControl(page, "Choose from contacts");
    await captureAfterText(page, "No access", "contacts-blocked");
    await pressControl(page, "Back");

    await page.evaluate("window.fakeServices.contacts.permission = 'denied'");
    await pressControl(page, "Choose from contacts");
    await captureAfterText(page, "Pick from your contacts", "contacts-denied");
    await page.evaluate("window.fakeServices.contacts.permission = 'granted'");
    await pressControl(page, "Continue");
    await captureAfterText(page, "Anna Berger", "contacts");
    await page.getByLabel("Search contacts").fill("Zoe");
    await captureAfterText(page, "No contact found", "contacts-empty");

    await page.getByLabel("Search contacts").fill("Praxis");
    await pressControl(page, /^Praxis/);
    await pressControl(page, "Add friend");
    await captureAfterText(page, "can't receive texts", "friend-add-error");
});

test("a friend whose introduction failed", async () => {
    await server.post("/dev/gateways", { refusedRecipients: [denizPhone] });
    const page = await openApp(await createUserWithFriends(server));
    await openTab(page, "Safety");
    await captureAfterText(
        page,
        "The text to Deniz failed",
        "safety-friend-failed",
    );
    await pressControl(page, /^Trusted friends/);
    await captureAfterText(page, "may not arrive", "friends-failed");
    await pressControl(page, "Check the number");
    await captureAfterText(page, "If it's wrong", "friend-sheet-failed");

    await page.clock.install();
    await pressControl(page, "Remove from my list");
    await waitForText(page, "no longer gets your alarms");
    await waitForText(page, "1 of 5");
    await page.clock.pauseAt((await page.evaluate("Date.now()")) + 1000);
    await captureScreen(page, "friends-toast");
});

test("a list that has never loaded", async () => {
    const page = await openApp(await server.createUser());
    await page.route("**/trusted-friends", (route) => route.abort());
    await page.addInitScript(
        "localStorage.removeItem('persist:trustedFriends')",
    );
    await page.reload();
    await openFriends(page);
    await captureAfterText(page, "No connection", "friends-offline");
});

test("a full list, and the friend's side of connecting", async () => {
    const lena = await createUserWithFriends(server);
    const [kimPhone, mamaPhone] = ["+436641234565", "+491701234563"];
    await lena.post("/trusted-friends", { name: "Kim", phone: kimPhone });
    await lena.post("/trusted-friends", { name: "Mama", phone: mamaPhone });
    await lena.post("/trusted-friends", {
        name: "Maximiliane von Hohenberg-Lichtenstein",
        phone: "01601234564",
    });
    await connectAnna(server, lena, await server.createUser());
    const kimLink = await waitForIntroductionLink(server, kimPhone);
    const webPage = await openPage(kimLink);
    await captureWebPage(webPage, "web-friend");
    await requestPage(kimLink, "POST");
    await captureWebPage(webPage, "web-friend-opted-out");

    const denizPage = await openApp(
        await server.createUser({ displayName: "Deniz" }),
    );
    await openTab(denizPage, "Safety");
    const token = await waitForIntroductionToken(server, denizPhone);
    await denizPage.evaluate(
        `window.fakeServices.links.receiveUrl("isara://connect/${token}")`,
    );
    await captureAfterText(denizPage, "Connect my account", "friend-connect");
    await pressControl(denizPage, "Connect my account");
    await captureAfterText(
        denizPage,
        "Almost done",
        "friend-connect-requested",
    );
    await denizPage.evaluate(
        `window.fakeServices.links.receiveUrl("isara://connect/EXPIRED")`,
    );
    await pressControl(denizPage, "Connect my account");
    await captureAfterText(denizPage, "has expired", "friend-connect-expired");

    const page = await openApp(lena);
    await openFriends(page);
    await captureAfterText(page, "Is this Deniz?", "friends-full");
    await pressControl(page, /^Mama/);
    await captureAfterText(page, "Send the link again", "friend-sheet");
});
