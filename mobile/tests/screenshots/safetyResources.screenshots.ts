import {
    openApp,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { captureScreen } from "./capture";

setUpBrowser();

async function openSafetyTab(user) {
    const page = await openApp(user);
    await openTab(page, "Safety");
    return page;
}

test("helplines and taxi", async () => {
    const page = await openSafetyTab(await server.createUser());
    await pressControl(page, /^Helplines/);
    await waitForText(page, "Notruf");
    await captureScreen(page, "helplines");
    await pressControl(page, "Back");

    await page.route("**/taxi", (route) => route.abort());
    await pressControl(page, /^Taxi home/);
    await waitForText(page, "Booking online isn't possible");
    await captureScreen(page, "taxi-offline");

    await page.unroute("**/taxi");
    await pressControl(page, "Try again");
    await waitForText(page, "Get picked up here");
    await captureScreen(page, "taxi");

    await page.evaluate(`fakeServices.location.permission = "blocked"`);
    await pressControl(page, "Book a taxi");
    await waitForText(page, "Booking needs your location");
    await captureScreen(page, "taxi-location-denied");
});

test("timeline", async () => {
    const user = await server.createUser({ displayName: "Lena" });
    const page = await openSafetyTab(user);
    const heldRequest = new Promise((resolve) =>
        page.route("**/timeline*", resolve),
    );
    await pressControl(page, /^Timeline/);
    await captureScreen(page, "timeline-loading");

    await (await heldRequest).abort();
    await waitForText(page, "No connection");
    await captureScreen(page, "timeline-offline");

    await page.unroute("**/timeline*");
    await pressControl(page, "Try again");
    await waitForText(page, "Nothing here yet");
    await captureScreen(page, "timeline-empty");
    await pressControl(page, "Back");

    const connectionId = await server.createConnection(
        user,
        await server.createUser({ displayName: "Jonas" }),
    );
    const startsAt = new Date(Date.now() + 3 * 24 * 3600_000);
    await user.post("/meetups", {
        id: crypto.randomUUID(),
        connectionId,
        plan: { startsAt, placeText: "Café am Gärtnerplatz" },
    });
    await user.post("/alarms", {
        id: crypto.randomUUID(),
        triggeredAt: new Date(),
    });
    const session = await user.post("/companion/session", {
        topic: "firstMeetup",
    });
    await user.post(`/companion/session/${session.id}/end`);
    await pressControl(page, /^Timeline/);
    await waitForText(page, "Talk with Mona");
    await captureScreen(page, "timeline");

    await pressControl(page, /^Talk with Mona/);
    await waitForText(page, "never what was said");
    await captureScreen(page, "timeline-talk");
});
