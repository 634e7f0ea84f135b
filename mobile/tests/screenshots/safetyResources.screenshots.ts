import {
    openApp,
    openTab,
    pressControl,
    server,
    setUpBrowser,
} from "../browser/support/browser";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

async function openSafetyTab(user) {
    const page = await openApp(user);
    await openTab(page, "Safety");
    return page;
}

test("helplines and taxi", async () => {
    const page = await openSafetyTab(await server.createUser());
    await pressControl(page, /^Helplines/);
    await captureAfterText(page, "Notruf", "helplines");
    await pressControl(page, "Back");

    await page.route("**/taxi", (route) => route.abort());
    await pressControl(page, /^Taxi home/);
    await captureAfterText(
        page,
        "Booking online isn't possible",
        "taxi-offline",
    );

    await page.unroute("**/taxi");
    await pressControl(page, "Try again");
    await captureAfterText(page, "Get picked up here", "taxi");

    await page.evaluate(`fakeServices.location.permission = "blocked"`);
    await pressControl(page, "Book a taxi");
    await captureAfterText(
        page,
        "Booking needs your location",
        "taxi-location-denied",
    );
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
    await captureAfterText(page, "No connection", "timeline-offline");

    await page.unroute("**/timeline*");
    await pressControl(page, "Try again");
    await captureAfterText(page, "Nothing here yet", "timeline-empty");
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
    await captureAfterText(page, "Talk with Mona", "timeline");

    await pressControl(page, /^Talk with Mona/);
    await captureAfterText(page, "never what was said", "timeline-talk");
});
