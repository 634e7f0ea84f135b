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
    annaPhone,
    connectAnna,
    createUserWithFriends,
    denizPhone,
    postAlarm,
    requestPage,
    waitForAlertLink,
} from "../support/alarm";
import { captureScreen, captureWebPage } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

/** Returns during the countdown. */
async function holdButton(page) {
    await page.getByRole("button", { name: "Send alarm" }).last().hover();
    await page.mouse.down();
    await waitForText(page, "Sending your alarm in");
    await page.mouse.up();
}

async function planMeetup(user) {
    const venue = await server.post("/dev/venues", {
        safeWord: "Ist Luisa hier?",
    });
    await user.post("/meetups", {
        id: crypto.randomUUID(),
        connectionId: await server.createConnection(
            user,
            await server.createUser({ displayName: "Jonas" }),
        ),
        plan: { startsAt: new Date(Date.now() + 3_600_000), venueId: venue.id },
        precautions: { notifiedFriendIds: [], sharesPartnerName: true },
    });
}

test("a sent alarm", async () => {
    const lena = await createUserWithFriends(server);
    await planMeetup(lena);
    const page = await openApp(lena);
    await openTab(page, "Safety");
    await captureAfterText(page, "Anna and Deniz", "safety");
    await pressControl(page, /^Test your alarm/);
    await captureAfterText(
        page,
        "clearly marked as a test",
        "alarm-test-sheet",
    );
    await pressControl(page, "Cancel");
    await pressControl(page, "Emergency");
    await captureScreen(page, "emergency");

    await holdButton(page);
    await captureAfterText(page, "Alert sent, no reply yet", "alarm-sent");
    await server.advanceClock(60);
    await captureAfterText(
        page,
        "Nobody has confirmed yet",
        "alarm-unanswered",
    );
    await requestPage(await waitForAlertLink(server, annaPhone), "POST");
    await captureAfterText(
        page,
        "Anna has seen your alert",
        "alarm-acknowledged",
    );
    await pressControl(page, "Back");
    await pressControl(page, "Back");
    await captureAfterText(
        page,
        "Your alarm is still open",
        "safety-alarm-open",
    );

    await pressControl(page, "Show");
    await pressControl(page, "End alarm");
    await captureAfterText(page, "End this alarm?", "alarm-end-sheet");
    await pressControl(page, "Yes, end it");
    await waitForText(page, "Alarm ended");
    await page.getByText("Alarm ended").waitFor({ state: "detached" });
    await pressControl(page, /^Timeline/);
    await pressControl(page, /^Alarm,/);
    await captureAfterText(page, "Last known location", "alarm-detail");
});

test("the countdown and an unsent alarm", async () => {
    const lena = await createUserWithFriends(server);
    await server.post("/dev/gateways", {
        refusedRecipients: [denizPhone],
        downChannels: ["sms"],
    });
    const page = await openApp(lena);
    await page.clock.install();
    await openTab(page, "Safety");
    await holdButton(page);
    await page.clock.pauseAt((await page.evaluate("Date.now()")) + 1000);
    // The screen's fade-in needs animation frames, which the paused clock withholds.
    await page.clock.runFor(600);
    await captureScreen(page, "alarm-countdown");

    await page.route("**/alarms", (route) => route.abort());
    await page.clock.resume();
    await captureAfterText(page, "Alarm queued", "alarm-queued");
    await pressControl(page, "End alarm");
    await captureAfterText(page, "Stop sending", "alarm-withdraw-sheet");
    await pressControl(page, "Keep trying");
    await pressControl(page, "Back");
    await captureAfterText(page, "hasn't been sent", "safety-alarm-unsent");
    await openTab(page, "Companion");
    await pressControl(page, "Profile and settings");
    await pressControl(page, "Sign out");
    await captureAfterText(page, "It would be lost", "settings-sign-out-alarm");
    await pressControl(page, "Go to alarm");

    await page.unroute("**/alarms");
    await captureAfterText(page, "Alerting your friends", "alarm-pending");
    await page.route("**/alarms/**", (route) => route.abort());
    await captureAfterText(page, "may be out of date", "alarm-offline");
    await pressControl(page, "End alarm");
    await pressControl(page, "Yes, end it");
    await captureAfterText(page, "can't be reached", "alarm-end-error");
    await pressControl(page, "Keep it open");
    await page.unroute("**/alarms/**");
    await lena.delete("/auth/sessions");
    await captureAfterText(page, "You've been signed out", "alarm-signed-out");
});

test("a queued alarm of a deleted account", async () => {
    const lena = await createUserWithFriends(server);
    const page = await openApp(lena);
    await page.route("**/alarms", (route) => route.abort());
    await openTab(page, "Safety");
    await holdButton(page);
    await waitForText(page, "Alarm queued");
    await lena.delete("/me");
    await page.unroute("**/alarms");
    await captureAfterText(page, "can't be sent", "alarm-account-deleted");
    await pressControl(page, "End alarm");
    await captureAfterText(page, "then removed", "alarm-account-deleted-sheet");
});

test("without friends, location or account", async () => {
    const page = await openApp(await server.createUser());
    await page.getByTestId("tab-Safety").waitFor();
    await page.evaluate("window.fakeServices.location.permission = 'denied'");
    await openTab(page, "Safety");
    await captureAfterText(page, "reaches nobody", "safety-no-friends");
    await holdButton(page);
    await captureAfterText(page, "Nobody was alerted", "alarm-no-friends");

    const signedOutPage = await openApp();
    await waitForText(signedOutPage, "Need help now?");
    await signedOutPage.evaluate("window.fakeServices.quickActions.emit()");
    await captureAfterText(signedOutPage, "In danger?", "emergency-signed-out");
});

test("the friend's alert in the app and on the web", async () => {
    const lena = await createUserWithFriends(server);
    const anna = await server.createUser({ displayName: "Anna" });
    await connectAnna(server, lena, anna);
    await planMeetup(lena);
    const { id } = await postAlarm(lena);
    const appPage = await openApp(anna);
    const webPage = await openPage(await waitForAlertLink(server, denizPhone));
    await captureAfterText(appPage, "Lena raised an alarm", "alert");
    await captureWebPage(webPage, "web-alert");

    await lena.post(`/alarms/${id}/end`);
    await captureAfterText(appPage, "was ended", "alert-ended");
    await captureWebPage(webPage, "web-alert-ended");

    await server.advanceClock(48 * 3600);
    await captureAfterText(appPage, "has expired", "alert-expired");
    await captureWebPage(webPage, "web-alert-expired");
});

test("a test alarm without a location, for the member and her friends", async () => {
    const lena = await createUserWithFriends(server);
    const anna = await server.createUser({ displayName: "Anna" });
    await connectAnna(server, lena, anna);
    const page = await openApp(lena);
    await page.getByTestId("tab-Safety").waitFor();
    await page.evaluate("window.fakeServices.location.permission = 'blocked'");
    await openTab(page, "Safety");
    await pressControl(page, /^Test your alarm/);
    await pressControl(page, "Send test alarm");
    await captureAfterText(page, "Alert sent, no reply yet", "alarm-test");

    const alertLink = await waitForAlertLink(server, denizPhone);
    await requestPage(alertLink, "POST");
    await captureWebPage(await openPage(alertLink), "web-alert-test");

    const annaPage = await openApp(anna);
    await pressControl(annaPage, "I've seen this");
    await waitForText(annaPage, "You confirmed");
    await annaPage.route("**/alerts/*", (route) => route.abort());
    await captureAfterText(
        annaPage,
        "may be out of date",
        "alert-test-offline",
    );
});

test("requests without an answer, and an alert without a session", async () => {
    const lena = await createUserWithFriends(server);
    const anna = await server.createUser();
    await connectAnna(server, lena, anna);
    const page = await openApp(anna);
    for (const pattern of ["**/alarms/*", "**/alerts/*", "**/taxi"]) {
        await page.route(pattern, () => {});
    }
    await openTab(page, "Safety");
    await pressControl(page, /^Taxi home/);
    await captureAfterText(page, "Call a taxi", "taxi-loading");
    await pressControl(page, "Back");

    await postAlarm(anna);
    await pressControl(page, /^Timeline/);
    await pressControl(page, /^Alarm,/);
    await captureScreen(page, "alarm-detail-loading");
    await pressControl(page, "Back");
    await pressControl(page, "Alarm open");
    await captureAfterText(page, "is still open", "emergency-alarm-open");
    await pressControl(page, "Show");
    await captureAfterText(page, "We don't know yet", "alarm-loading");
    await pressControl(page, "Back");

    await postAlarm(lena);
    await captureAfterText(page, "have not been contacted", "alert-loading");
    await anna.delete("/auth/sessions");
    await page.unroute("**/alerts/*");
    await captureAfterText(page, "Sign in to see", "alert-signed-out");
});
