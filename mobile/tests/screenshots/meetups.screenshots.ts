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
    createMeetupFixture,
    friendPhone,
    getPlanPageUrl,
    getTimeInMinutes,
} from "../support/meetup";
import { captureScreen, captureWebPage } from "./capture";
import { captureAfterText } from "./captureAfterText";
import { openChatWithJonas } from "./openChatWithJonas";

setUpBrowser();

const cancellationTexts = {
    en: "this plan is cancelled",
    de: "Dieser Plan ist abgesagt",
};

/** Scrolls the text to the top, where it stays visible at every width. */
async function captureFromText(page, text, stateName, serverTexts?) {
    await page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element) => element.scrollIntoView());
    await captureScreen(page, stateName, serverTexts);
}

async function waitForToastToClose(page, text) {
    await waitForText(page, text);
    await page.getByText(text).waitFor({ state: "detached" });
}

function tapPush(page, data) {
    return page.evaluate((tap) => window.fakeServices.push.taps.emit(tap), {
        id: crypto.randomUUID(),
        data,
    });
}

test("planner", async () => {
    const { lena, venue } = await createMeetupFixture(server);
    await server.post(`/dev/venues/${venue.id}/deactivate`);
    await lena.post("/trusted-friends", {
        name: "Deniz",
        phone: "+4915187654321",
    });
    await server.post("/dev/venues/fictional");
    const page = await openChatWithJonas(lena);
    await pressControl(page, "Plan meetup");
    await captureAfterText(page, "Deniz", "planner-empty");
    await pressControl(page, "Elsewhere", "radio");
    await pressControl(page, "Save meetup");
    await captureAfterText(
        page,
        "Say where you're meeting.",
        "planner-invalid",
    );
    await pressControl(page, "Safe venue", "radio");
    await pressControl(page, /^Choose a venue/);
    await captureAfterText(page, "Café Lindenblatt", "planner-venues");
    await pressControl(page, /^Café Morgenröte/, "radio");
    await captureAfterText(page, "usually closed", "planner-venue-closed");
    await pressControl(page, /^Café Morgenröte/);
    await pressControl(page, /^Café Lindenblatt/, "radio");
    await pressControl(page, "Anna", "checkbox");
    await pressControl(page, "Deniz", "checkbox");
    await pressControl(page, /^Include the name/, "checkbox");
    await pressControl(page, /^Alert my friends/, "checkbox");
    await waitForText(page, "With: Jonas");
    await captureFromText(page, "Tell your friends", "planner-preview", {
        en: "With: Jonas",
        de: "Mit: Jonas",
    });
    await page.route("**/meetups", (route) => route.abort());
    await pressControl(page, "Save meetup");
    await waitForText(page, "The timer isn't confirmed");
    await captureFromText(page, "Safety timer", "planner-offline");
    await page.unroute("**/meetups");
    await pressControl(page, "Save meetup");
    await waitForToastToClose(page, "Your plan is saved.");
    await captureAfterText(page, "2 friends have your plan", "meetup-card");
});

test("planner while loading and failed", async () => {
    const { lena } = await createMeetupFixture(server);
    const page = await openChatWithJonas(lena);
    await page.route(/before=1$/, () => {});
    await pressControl(page, "Plan meetup");
    await captureScreen(page, "planner-loading");
    await captureAfterText(page, "No connection", "planner-error");
});

test("detail with a failed message and offline", async () => {
    const { lena, friend, planMeetup } = await createMeetupFixture(server);
    await server.advanceClock(0);
    await server.post("/dev/gateways", { refusedRecipients: [friendPhone] });
    await planMeetup({ notifiedFriendIds: [friend.id] });
    await server.advanceClock(0);
    const page = await openChatWithJonas(lena);
    await pressControl(page, /^Meetup planned, /);
    await waitForText(page, "Please tell them yourself");
    await captureFromText(page, "Only you see this", "meetup-friend-failed");
    await pressControl(page, "Back");
    await captureScreen(page, "meetup-card-friend-failed");
    await page.route("**/meetups/*", (route) => route.abort());
    await pressControl(page, /^Meetup planned, /);
    await captureAfterText(page, "couldn't be refreshed", "meetup-offline");
});

test("planner from a venue", async () => {
    const { lena } = await createMeetupFixture(server);
    const members = [
        [lena, "Who are you meeting?", "planner-connections"],
        [
            await server.createUser(),
            "No one to meet yet",
            "planner-no-connections",
        ],
    ];
    for (const [member, text, stateName] of members) {
        const page = await openApp(member);
        await openTab(page, "Venues");
        await pressControl(page, /^Café Lindenblatt, /);
        await pressControl(page, "Plan meetup here");
        await captureAfterText(page, text, stateName);
    }
});

test("detail and timer", async () => {
    const { lena, jonas, friend, planMeetup, moveMeetup } =
        await createMeetupFixture(server);
    const meetup = await planMeetup(
        { notifiedFriendIds: [friend.id] },
        { startsAt: getTimeInMinutes(-10) },
    );
    const page = await openChatWithJonas(lena);
    await pressControl(page, /^Meetup planned, /);
    await captureAfterText(page, "Plan sent", "meetup-detail");
    await pressControl(page, "Cancel meetup");
    await captureScreen(page, "meetup-cancel", cancellationTexts);
    await pressControl(page, "Keep meetup");
    await pressControl(page, /^Set a safety timer/);
    await captureAfterText(page, "Set timer for", "timer-arm");
    await pressControl(page, /^Set timer for/);
    await waitForToastToClose(page, "Your timer is set");
    await moveMeetup(meetup, "Picnic in the Englischer Garten");
    await waitForText(page, "The plan has changed");
    await page
        .getByText(/^Safety timer · /)
        .evaluate((element) => element.scrollIntoView(false));
    await captureScreen(page, "meetup-changed");
    await page.route("**/timer", (route) => route.abort());
    await pressControl(page, "I'm okay");
    await captureAfterText(page, "Not confirmed", "timer-offline");
    await jonas.put(`/blocks/${lena.id}`);
    await server.advanceClock(5 * 3600);
    await waitForText(page, "Ran out at");
    await captureAfterText(page, "Confirm cancellation", "timer-fired");
    await pressControl(page, "Confirm cancellation");
    await captureScreen(page, "meetup-confirm-cancellation", cancellationTexts);
});

test("invitation", async () => {
    const { lena, jonas, planMeetup, moveMeetup } =
        await createMeetupFixture(server);
    const meetup = await planMeetup({}, { owner: jonas });
    const page = await openChatWithJonas(lena);
    await pressControl(page, /^Meetup planned, /);
    await captureAfterText(page, "Does this work for you?", "meetup-invited");
    await pressControl(page, "Review and confirm");
    await waitForText(page, "Tell your friends");
    await moveMeetup(meetup, "Picnic in the Englischer Garten");
    await captureAfterText(page, "The plan just changed", "planner-outdated");
});

test("timer without friends or notifications", async () => {
    const { lena, friend, planMeetup } = await createMeetupFixture(server);
    await lena.delete(`/trusted-friends/${friend.id}`);
    await planMeetup();
    const page = await openChatWithJonas(lena);
    await page.evaluate("fakeServices.push.permission = 'blocked'");
    await pressControl(page, /^Meetup planned, /);
    await pressControl(page, /^Set a safety timer/);
    await captureAfterText(page, "Notifications are off", "timer-arm-denied");
    await pressControl(page, /^Set timer for/);
    await waitForToastToClose(page, "Your timer is set");
    await page
        .getByText(/^Safety timer · /)
        .evaluate((element) => element.scrollIntoView(false));
    await captureScreen(page, "timer-no-friends");
    await pressControl(page, "Extend");
    await captureAfterText(page, "Need more time?", "timer-extend");
});

test("opened from a push", async () => {
    const { lena, friend, planMeetup } = await createMeetupFixture(server);
    const anna = await server.createUser({ displayName: "Anna" });
    await server.advanceClock(0);
    const [introduction] = await server.listMessagesTo(friendPhone);
    await anna.post("/friend-connections", {
        token: /http\S+\/(\S+)/.exec(introduction.text)[1],
    });
    await lena.put(`/trusted-friends/${friend.id}/connection`, {
        isConfirmed: true,
    });
    await anna.put("/me/push-token", { platform: "ios", token: "anna-device" });
    const meetup = await planMeetup({
        notifiedFriendIds: [friend.id],
        sharesPartnerName: true,
    });
    await server.advanceClock(0);
    const { data } = (await server.listMessagesTo("anna-device")).at(-1);
    const page = await openApp(anna);
    await openTab(page, "Safety");
    await tapPush(page, data);
    await captureAfterText(page, "shared a plan with you", "meetup-shared");
    await lena.post(`/meetups/${meetup.id}/cancellation`);
    await page.evaluate("fakeServices.lifecycle.emit(true)");
    await captureAfterText(page, "Cancelled", "meetup-shared-cancelled");

    await page.route("**/meetups/*", () => {});
    await tapPush(page, { type: "meetup", resourceId: meetup.id });
    await captureScreen(page, "meetup-loading");
    await captureAfterText(page, "No connection", "meetup-error");
});

test("plan page", async () => {
    const { lena, friend, planMeetup } = await createMeetupFixture(server);
    const meetup = await planMeetup({
        notifiedFriendIds: [friend.id],
        sharesPartnerName: true,
    });
    const page = await openPage(await getPlanPageUrl(server));
    await captureWebPage(page, "web-plan");
    await lena.post(`/meetups/${meetup.id}/cancellation`);
    await captureWebPage(page, "web-plan-cancelled");
});
