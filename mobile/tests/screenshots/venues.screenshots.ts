import {
    openApp,
    openPage,
    openTab,
    pressControl,
    server,
    setUpBrowser,
} from "../browser/support/browser";
import { createMeetupFixture } from "../support/meetup";
import { captureScreen, captureWebPage } from "./capture";
import { captureAfterText } from "./captureAfterText";
import { openChatWithJonas } from "./openChatWithJonas";

setUpBrowser();

const tabletViewport = { width: 1024, height: 700 };

async function openVenues(userOptions = {}) {
    const page = await openApp(await server.createUser(userOptions));
    await openTab(page, "Venues");
    return page;
}

test("list, map and detail", async () => {
    await server.post("/dev/venues/fictional");
    const page = await openVenues();
    await captureAfterText(page, "Café Lindenblatt", "venues-list");
    await page
        .getByRole("button", { name: /What does that mean/ })
        .first()
        .click();
    await captureAfterText(page, "Got it", "venues-badge-explanation");
    await pressControl(page, "Got it");
    await page.getByLabel("Search venues").fill("Biergarten");
    await page.getByLabel("Search venues").blur();
    await captureScreen(page, "venues-no-match");
    await pressControl(page, "Show all venues");
    await pressControl(page, "Show map");
    await pressControl(page, "Kaffeehaus Föhnwind");
    await captureScreen(page, "venues-map");
    await pressControl(page, /^Kaffeehaus Föhnwind, /);
    await captureAfterText(page, "Plan meetup here", "venue-detail");
    await pressControl(page, /Safe word at this venue/);
    await page
        .getByText("Kardamom-Kakao")
        .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureScreen(page, "venue-safe-word");
    await page
        .getByText("Opening hours")
        .evaluate((element) => element.scrollIntoView());
    await captureScreen(page, "venue-hours");
});

test("loading, offline, empty, denied and trial", async () => {
    const page = await openApp(await server.createUser({ state: "trial" }));
    await page.waitForFunction("window.fakeServices");
    await page.evaluate(`window.fakeServices.location.permission = "denied"`);
    await page.route("**/venues", () => {});
    await openTab(page, "Venues");
    await captureScreen(page, "venues-loading");
    await captureAfterText(page, "Try again", "venues-offline");
    await page.unroute("**/venues");
    await pressControl(page, "Try again");
    await captureAfterText(page, "No safe venues yet", "venues-empty");
    await server.post("/dev/venues/fictional");
    await page.evaluate("window.fakeServices.lifecycle.emit(true)");
    await captureAfterText(page, "Allow location", "venues-location-denied");
    await pressControl(page, /^Bar Nachtfalter/);
    await captureAfterText(
        page,
        "Verify ID to meet here",
        "venue-detail-trial",
    );
});

test("detail from a meetup, loading and offline", async () => {
    const { lena, planMeetup } = await createMeetupFixture(server);
    await planMeetup();
    const page = await openChatWithJonas(lena);
    await pressControl(page, /^Meetup planned, /);
    await page.route("**/venues/*", () => {});
    await pressControl(page, "About this venue");
    await captureScreen(page, "venue-detail-loading");
    await captureAfterText(page, "Try again", "venue-detail-offline");
});

test("detail without a safe word", async () => {
    await server.post("/dev/venues", {});
    const page = await openVenues();
    await pressControl(page, /^Café Lindenblatt, /);
    await captureAfterText(page, "no safe word", "venue-detail-no-safe-word");
});

test("no longer a partner", async () => {
    const venue = await server.post("/dev/venues", {});
    const page = await openVenues();
    await page.getByText(venue.name).waitFor();
    await server.post(`/dev/venues/${venue.id}/deactivate`);
    await pressControl(page, /^Café Lindenblatt, /);
    await captureAfterText(
        page,
        "no longer a partner",
        "venue-detail-inactive",
    );
});

test("locked", async () => {
    await captureScreen(
        await openVenues({ state: "expiredTrial" }),
        "venues-locked",
    );
});

test("web pages", async () => {
    const venue = await server.post("/dev/venues", {
        safeWord: "Lavendel-Limo",
    });
    await captureWebPage(await openPage(venue.staffPageUrl), "web-venue-staff");
    const page = await openPage(venue.qrPageUrl);
    await captureWebPage(page, "web-venue-qr");
    await captureWebPage(page, "web-venue-qr-tablet", tabletViewport);
    await page.addInitScript(
        `addEventListener("load", () => dispatchEvent(new Event("offline")))`,
    );
    await captureWebPage(page, "web-venue-qr-offline", tabletViewport);
    await server.post(`/dev/venues/${venue.id}/deactivate`);
    await captureWebPage(page, "web-venue-inactive");
    await captureWebPage(
        await openPage(`${venue.qrPageUrl}0`),
        "web-venue-revoked",
    );
});
