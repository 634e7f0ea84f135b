import {
    openApp,
    openPage,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { captureScreen, captureWebPage } from "./capture";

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
    await waitForText(page, "Café Lindenblatt");
    await captureScreen(page, "venues-list");
    await page
        .getByRole("button", { name: /What does that mean/ })
        .first()
        .click();
    await waitForText(page, "Got it");
    await captureScreen(page, "venues-badge-explanation");
    await pressControl(page, "Got it");
    await page.getByLabel("Search venues").fill("Biergarten");
    await captureScreen(page, "venues-no-match");
    await pressControl(page, "Show all venues");
    await pressControl(page, "Show map");
    await pressControl(page, "Kaffeehaus Föhnwind");
    await captureScreen(page, "venues-map");
    await pressControl(page, /^Kaffeehaus Föhnwind, /);
    await waitForText(page, "Plan meetup here");
    await captureScreen(page, "venue-detail");
    await pressControl(page, /Safe word at this venue/);
    await waitForText(page, "Kardamom-Kakao");
    await captureScreen(page, "venue-safe-word");
    await page.getByText("Sunday", { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(page, "venue-hours");
});

test("loading, offline, empty, denied and trial", async () => {
    const page = await openApp(await server.createUser({ state: "trial" }));
    await page.waitForFunction("window.fakeServices");
    await page.evaluate(`window.fakeServices.location.permission = "denied"`);
    await page.route("**/venues", () => {});
    await openTab(page, "Venues");
    await captureScreen(page, "venues-loading");
    await waitForText(page, "Try again");
    await captureScreen(page, "venues-offline");
    await page.unroute("**/venues");
    await pressControl(page, "Try again");
    await waitForText(page, "No safe venues yet");
    await captureScreen(page, "venues-empty");
    await server.post("/dev/venues/fictional");
    await page.evaluate("window.fakeServices.lifecycle.emit(true)");
    await waitForText(page, "Allow location");
    await captureScreen(page, "venues-location-denied");
    await pressControl(page, /^Bar Nachtfalter/);
    await waitForText(page, "Verify ID to meet here");
    await captureScreen(page, "venue-detail-trial");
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
});
