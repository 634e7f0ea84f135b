import {
    openApp,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { createMeetupFixture } from "../support/meetup";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";
import { openChatWithJonas } from "./openChatWithJonas";

setUpBrowser();

function emitPayload(page, payload) {
    return page.evaluate(
        (code) => window.fakeServices.scanner.payloads.emit(code),
        payload,
    );
}

test("check-in and outcome", async () => {
    const { lena, jonas, planMeetup, getVenueCode, scanCode } =
        await createMeetupFixture(server);
    await planMeetup();
    const page = await openChatWithJonas(lena);
    await page.evaluate("fakeServices.scanner.permission = 'blocked'");
    await pressControl(page, "Check in");
    await captureAfterText(page, "The camera is off", "checkin-denied");
    await pressControl(page, "Type the code");
    await page.getByLabel("Six-digit code").fill("482913");
    await pressControl(page, "Send code");
    await page.getByText("changes every minute").waitFor({ state: "detached" });
    await captureScreen(page, "checkin-typed");
    await pressControl(page, "Close");
    await page.evaluate(
        "fakeServices.scanner.permission = 'granted'; fakeServices.lifecycle.emit(true)",
    );
    await captureAfterText(page, "Scan the venue's code", "checkin-scanner");
    await emitPayload(
        page,
        (await server.post("/dev/venues", { name: "Other Bar" })).payload,
    );
    await page
        .getByText("You'll find it at the bar")
        .waitFor({ state: "detached" });
    await captureScreen(page, "checkin-refused");
    await emitPayload(page, (await getVenueCode()).payload);
    await waitForText(page, "Waiting for Jonas");
    await server.advanceClock(150);
    await captureAfterText(page, "within 8 minutes", "checkin-waiting");
    await server.advanceClock(600);
    await captureAfterText(page, "The check-in expired", "checkin-expired");
    await pressControl(page, "Scan again");
    await scanCode(jonas);
    await waitForText(page, "has already scanned");
    await emitPayload(page, (await getVenueCode()).payload);
    await captureAfterText(page, "You're both checked in", "checkin-complete");
    await pressControl(page, "Done");
    await pressControl(page, "How did it go?");
    await captureAfterText(page, "Anything on your mind?", "outcome-question");
    await pressControl(page, "I felt uncomfortable", "radio");
    await captureAfterText(page, "not your fault", "outcome-uncomfortable");
});

test("check-in offline and cancelled", async () => {
    const { lena, jonas, planMeetup, getVenueCode } =
        await createMeetupFixture(server);
    const meetup = await planMeetup();
    const page = await openChatWithJonas(lena);
    await pressControl(page, "Check in");
    await page.getByTestId("camera").waitFor();
    await page.route("**/check-ins", (route) => route.abort());
    await emitPayload(page, (await getVenueCode()).payload);
    await captureAfterText(page, "isn't confirmed", "checkin-offline");
    await page.unroute("**/check-ins");
    await pressControl(page, "Try again");
    await emitPayload(page, (await getVenueCode()).payload);
    await waitForText(page, "Waiting for Jonas");
    await page.route("**/meetups/*", (route) => route.abort());
    await captureAfterText(page, "still counts", "checkin-waiting-offline");
    await page.unroute("**/meetups/*");
    await jonas.post(`/meetups/${meetup.id}/cancellation`);
    await captureAfterText(page, "was cancelled", "checkin-cancelled");
});

test("check-in with a failed camera and an unknown result", async () => {
    const { lena, planMeetup, getVenueCode } =
        await createMeetupFixture(server);
    await planMeetup();
    const page = await openChatWithJonas(lena);
    await pressControl(page, "Check in");
    await page.getByTestId("camera").waitFor();
    await page.evaluate("fakeServices.scanner.failures.emit()");
    await captureAfterText(page, "didn't start", "checkin-camera-failed");
    await pressControl(page, "Try again");
    await page.getByTestId("camera").waitFor();
    await emitPayload(page, (await getVenueCode()).payload);
    await waitForText(page, "Waiting for Jonas");
    await page.route("**/meetups/*", (route) => route.abort());
    await waitForText(page, "still counts");
    await page.clock.setSystemTime(Date.now() + 11 * 60_000);
    await captureAfterText(page, "The 10 minutes are up", "checkin-unknown");
});

test("check-in without a meetup", async () => {
    const { lena, getVenueCode } = await createMeetupFixture(server);
    const page = await openApp(lena);
    await openTab(page, "Venues");
    await pressControl(page, /^Café Lindenblatt, /);
    await pressControl(page, "Check in");
    await page.getByTestId("camera").waitFor();
    await emitPayload(page, (await getVenueCode()).payload);
    await captureAfterText(page, "no meetup planned", "checkin-no-meetup");
});
