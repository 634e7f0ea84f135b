import { annaPhone, waitForAlertLink } from "../support/alarm";
import {
    openApp,
    openPage,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "./support/browser";

setUpBrowser();

async function signUp(page, email) {
    await pressControl(page, "Continue with email");
    await page.getByLabel("Email address").fill(email);
    await pressControl(page, "Send code");
    const codeField = page.getByLabel("Six-digit code");
    await codeField.waitFor();
    const [mail] = await server.listMessagesTo(email);
    await codeField.fill(/\d{6}/.exec(mail.text)[0]);
    await pressControl(page, /^Date of birth,/);
    await page.getByLabel("YYYY-MM-DD").fill("1996-04-12");
    for (const label of [
        "Done",
        "Continue",
        "Yes, that's right",
        "I understand and agree",
    ]) {
        await pressControl(page, label);
    }
}

async function createProfile(page, name) {
    await page.getByLabel("First name", { exact: true }).fill(name);
    await pressControl(page, "Continue");
    await pressControl(page, "Add photo");
    await page
        .getByRole("button", { name: "Photo 1 of 1, In review" })
        .waitFor();
    await pressControl(page, "Continue");
    await page.getByLabel("Bio", { exact: true }).fill("Lakes and museums.");
    await pressControl(page, "Continue");
    await pressControl(page, "Hiking", "checkbox");
    await pressControl(page, "Continue");
    await pressControl(page, "Send for review");
    await waitForText(page, `Hi, ${name}`);
}

async function approveMember(moderatorPage, name) {
    await pressControl(moderatorPage, "Profile and settings");
    await pressControl(moderatorPage, /^Moderation/);
    for (const queueName of ["Photos", "Profiles"]) {
        await pressControl(moderatorPage, `${queueName}, 1 waiting`, "tab");
        await pressControl(moderatorPage, `Approve: ${name}`);
        // The card leaves before the server answers, and the count after.
        await moderatorPage
            .getByRole("tab", { name: `${queueName}, 0 waiting` })
            .waitFor();
    }
}

async function passIdCheck(page) {
    await pressControl(page, "Verify ID");
    await pressControl(page, "Start ID check");
    const [providerPage] = await Promise.all([
        page.waitForEvent("popup"),
        pressControl(page, "Agree and continue"),
    ]);
    await pressControl(providerPage, "Scan document");
    await pressControl(providerPage, "Record and pass");
    await waitForText(page, "You're verified");
    await pressControl(page, "Back");
}

async function likeFirstCard(page) {
    await openTab(page, "Discover");
    await pressControl(page, "Like");
}

async function sendMessage(page, text) {
    await page.getByLabel("Message", { exact: true }).fill(text);
    await pressControl(page, "Send");
}

async function addTrustedFriend(page, name, phone) {
    await openTab(page, "Safety");
    await pressControl(page, /^Trusted friends/);
    await pressControl(page, "Type a number");
    await page.getByLabel("Name", { exact: true }).fill(name);
    await page.getByLabel("Mobile number").fill(phone);
    await pressControl(page, "Add friend");
    await page.getByLabel("Mobile number").waitFor({ state: "detached" });
    await pressControl(page, "Back");
}

async function holdAlarmButton(page) {
    await page.getByRole("button", { name: "Send alarm" }).hover();
    await page.mouse.down();
    await waitForText(page, "Sending your alarm in");
    await page.mouse.up();
}

test("a newcomer signs up, is approved and verified, matches, chats and alerts a friend", async () => {
    const jonas = await server.createUser({ displayName: "Jonas" });
    const moderator = await server.createUser({
        state: "moderator",
        visibility: "hidden",
    });
    const lenaPage = await openApp();

    await signUp(lenaPage, "lena@example.org");
    await createProfile(lenaPage, "Lena");
    const moderatorPage = await openApp(moderator);
    await approveMember(moderatorPage, "Lena");
    await moderatorPage.close();
    await passIdCheck(lenaPage);

    await likeFirstCard(lenaPage);
    const jonasPage = await openApp(jonas);
    await likeFirstCard(jonasPage);
    await pressControl(jonasPage, "Say hello");
    await pressControl(lenaPage, "Say hello");
    await sendMessage(jonasPage, "Coffee on Friday?");
    await waitForText(lenaPage, "Coffee on Friday?");
    await sendMessage(lenaPage, "Gladly!");
    await waitForText(jonasPage, "Gladly!");
    await pressControl(lenaPage, "Back");

    await addTrustedFriend(lenaPage, "Anna", "0151 23456781");
    await holdAlarmButton(lenaPage);
    const friendPage = await openPage(
        await waitForAlertLink(server, annaPhone),
    );
    expect(await friendPage.textContent("main")).toContain(
        "48.13740, 11.57550",
    );
    await pressControl(friendPage, "I've seen this");
    await waitForText(lenaPage, "Anna has seen your alert");
});
