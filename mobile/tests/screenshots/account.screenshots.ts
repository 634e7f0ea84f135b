import {
    openApp,
    openPage,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { decideIdCheck } from "../support/idCheck";
import { createMeetupFixture, getTimeInMinutes } from "../support/meetup";
import { captureScreen, captureWebPage } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

async function enterDateOfBirth(page, date) {
    await pressControl(page, /^Date of birth,/);
    await page.getByLabel("YYYY-MM-DD").fill(date);
    await pressControl(page, "Done");
    await pressControl(page, "Continue");
}

test("onboarding", async () => {
    const email = "lena.hofmann@example.org";
    const page = await openApp();
    await captureAfterText(page, "Continue with email", "onboarding-welcome");
    await pressControl(page, "Continue with email");
    await captureAfterText(page, "What's your email?", "onboarding-email");
    await page.getByLabel("Email address").fill("lena.hofmann@example");
    await pressControl(page, "Send code");
    await captureAfterText(
        page,
        "doesn't look like",
        "onboarding-email-invalid",
    );
    await page.getByLabel("Email address").fill(email);
    await page.context().setOffline(true);
    await pressControl(page, "Send code");
    await captureAfterText(
        page,
        "can't be reached",
        "onboarding-email-offline",
    );
    await page.context().setOffline(false);
    await pressControl(page, "Try again");
    const codeField = page.getByLabel("Six-digit code");
    await codeField.fill("482");
    await captureScreen(page, "onboarding-code");
    await codeField.fill("482000");
    await captureAfterText(
        page,
        "That code isn't right",
        "onboarding-code-incorrect",
    );
    await page.context().setOffline(true);
    await codeField.fill(
        /\d{6}/.exec((await server.listMessagesTo(email))[0].text)[0],
    );
    await captureAfterText(page, "can't be reached", "onboarding-code-offline");
    await page.context().setOffline(false);
    await pressControl(page, "Try again");
    await captureAfterText(
        page,
        "When were you born?",
        "onboarding-date-of-birth",
    );
    await enterDateOfBirth(page, "1996-04-12");
    await captureAfterText(
        page,
        "Is that right?",
        "onboarding-age-confirmation",
    );
    await pressControl(page, "Yes, that's right");
    await captureAfterText(page, "Before you start", "onboarding-disclaimer");
    await pressControl(page, "Back");
    await enterDateOfBirth(page, `${new Date().getFullYear() - 16}-01-01`);
    await pressControl(page, "Yes, that's right");
    await captureAfterText(page, "for adults only", "onboarding-underage");
});

test("verification", async () => {
    const user = await server.createUser({
        state: "expiredTrial",
        displayName: "Lena",
    });
    const page = await openApp(user);
    await openTab(page, "Chats");
    await captureAfterText(
        page,
        "Verify your ID to continue",
        "verification-locked",
    );
    await pressControl(page, "Verify ID");
    await captureAfterText(page, "Show that you're you", "verification-none");
    await pressControl(page, "Start ID check");
    await captureAfterText(page, "Your consent", "verification-consent");
    await page.context().setOffline(true);
    await pressControl(page, "Agree and continue");
    await captureAfterText(page, "can't be reached", "verification-offline");
    await page.context().setOffline(false);
    await page.evaluate("window.fakeServices.links.onOpen = async () => {}");
    await pressControl(page, "Start ID check");
    await pressControl(page, "Agree and continue");
    await captureAfterText(
        page,
        "Waiting for your result",
        "verification-pending",
    );

    const url = await page.evaluate("window.fakeServices.links.openedUrls[0]");
    const providerPage = await openPage(url);
    await captureWebPage(providerPage, "id-provider-document");
    await pressControl(providerPage, "Scan document");
    await waitForText(providerPage, "selfie video");
    await captureWebPage(providerPage, "id-provider-selfie");
    await pressControl(providerPage, "Record and fail");
    await captureAfterText(
        page,
        "We couldn't verify you",
        "verification-failed",
    );
    await decideIdCheck(url, { status: "verified" });
    await page.evaluate("window.fakeServices.lifecycle.emit(true)");
    await captureAfterText(page, "You're verified", "verification-verified");

    await user.delete("/auth/sessions");
    await page.evaluate("window.fakeServices.lifecycle.emit(true)");
    await captureAfterText(
        page,
        "You've been signed out",
        "onboarding-session-expired",
    );
    await pressControl(page, "Remove my data");
    await captureAfterText(page, "Remove your data?", "onboarding-remove-data");
});

test("verification without a browser", async () => {
    const page = await openApp(await server.createUser({ state: "trial" }));
    await page.getByTestId("tab-Companion").waitFor();
    await page.evaluate(
        `void (window.fakeServices.links.onOpen = () => Promise.reject(new Error("no browser")))`,
    );
    await pressControl(page, "Verify ID");
    await pressControl(page, "Start ID check");
    await pressControl(page, "Agree and continue");
    await captureAfterText(
        page,
        "needs a web browser",
        "verification-no-browser",
    );
});

test("settings", async () => {
    const page = await openApp(
        await server.createUser({
            state: "moderator",
            displayName: "Lena",
            email: "lena.hofmann@example.org",
        }),
    );
    await pressControl(page, "Profile and settings");
    await captureAfterText(page, "Edit profile", "settings");
    const destinations = [
        [
            /^Who can see you/,
            "Your choice needs no review",
            "settings-visibility",
            "Back",
        ],
        [/^Language/, "Same as my phone", "settings-language", "Close"],
        ["Community rules", "Be yourself", "settings-rules", "Back"],
        ["Safety notice", "Mona is an AI", "settings-disclaimer", "Back"],
        ["Privacy", "No ads", "settings-privacy", "Back"],
        ["Download your data", "Create file", "settings-export", "Close"],
        [
            "Sign out everywhere",
            "Yes, sign out",
            "settings-sign-out-everywhere",
            "Close",
        ],
    ];
    for (const [rowLabel, text, stateName, exitLabel] of destinations) {
        await pressControl(page, rowLabel);
        await captureAfterText(page, text, stateName);
        await pressControl(page, exitLabel);
    }
    await page
        .getByText("Delete account")
        .evaluate((row) => row.scrollIntoView());
    await captureScreen(page, "settings-account");
    await page.context().setOffline(true);
    await pressControl(page, /^Who can see you/);
    await pressControl(page, /^Hidden/, "radio");
    await captureAfterText(
        page,
        "Not applied yet",
        "settings-visibility-offline",
    );
    await pressControl(page, "Back");
    await pressControl(page, "Sign out");
    await pressControl(page, "Yes, sign out");
    await captureAfterText(
        page,
        "Clear this phone anyway",
        "settings-sign-out-offline",
    );
    await pressControl(page, "Close");
    await pressControl(page, "Delete account");
    await captureAfterText(page, "Before you go", "settings-deletion");
    await pressControl(page, "Delete my account");
    await captureAfterText(
        page,
        "Delete for good?",
        "settings-deletion-confirmation",
    );
    await pressControl(page, "Delete for good");
    await captureAfterText(
        page,
        "can't be reached",
        "settings-deletion-offline",
    );
});

test("sign-out with an armed timer", async () => {
    const { lena, planMeetup } = await createMeetupFixture(server);
    await planMeetup({ timerDeadline: getTimeInMinutes(180) });
    const page = await openApp(lena);
    await pressControl(page, "Profile and settings");
    await pressControl(page, "Sign out");
    await captureAfterText(
        page,
        "Your safety timer is running",
        "settings-sign-out-timer",
    );
});
