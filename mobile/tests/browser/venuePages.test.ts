import { listAccessibilityViolations } from "./support/accessibility";
import { openPage, server, setUpBrowser, waitForText } from "./support/browser";

setUpBrowser();

const pollIntervalMs = 10_000;

/** Opens the QR page with a clock that the test can advance. */
async function openQrPage() {
    const venue = await server.post("/dev/venues", {});
    const page = await openPage("about:blank");
    await page.clock.install();
    // Older tablets lack it.
    await page.addInitScript("delete AbortSignal.timeout");
    await page.goto(venue.qrPageUrl);
    await page.locator("#digits").waitFor();
    return { venue, page };
}

test("both venue pages pass axe", async () => {
    const venue = await server.post("/dev/venues", { safeWord: "Kolibri" });

    for (const url of [venue.qrPageUrl, venue.staffPageUrl]) {
        expect(await listAccessibilityViolations(await openPage(url))).toEqual(
            [],
        );
    }
});

test("the staff page's QR code for the tablet loads", async () => {
    const venue = await server.post("/dev/venues", {});
    const page = await openPage(venue.staffPageUrl);

    const imageWidth = await page
        .getByAltText("QR code that opens the check-in page")
        .evaluate((image) => image.naturalWidth);

    expect(imageWidth).toBeGreaterThan(0);
});

test("the QR page shows the next code without a reload", async () => {
    const { page } = await openQrPage();
    const firstDigits = await page.locator("#digits").textContent();

    await server.advanceClock(60);
    await page.clock.fastForward(pollIntervalMs);

    await page.getByText(firstDigits).waitFor({ state: "detached" });
    expect(await page.locator("#digits").innerText()).toMatch(/^\d{3} \d{3}$/);
});

test("the QR page replaces the code with a notice until the connection returns", async () => {
    const { page } = await openQrPage();

    await page.route("**/code", (route) => route.abort());
    await page.clock.fastForward(pollIntervalMs);
    await waitForText(page, "No connection");
    expect(await page.locator("#qr-image").isVisible()).toBe(false);

    await page.unroute("**/code");
    await page.clock.fastForward(pollIntervalMs);
    await page.locator("#qr-image").waitFor();
});

test("an open QR page reports that the partnership has ended", async () => {
    const { venue, page } = await openQrPage();

    await server.post(`/dev/venues/${venue.id}/deactivate`);
    await page.clock.fastForward(pollIntervalMs);

    await waitForText(page, "This venue is no longer a partner");
});

test("the staff page needs no sideways scroll on a phone at 200% zoom", async () => {
    const venue = await server.post("/dev/venues", { safeWord: "Kolibri" });
    const viewport = { width: 195, height: 422 };

    const page = await openPage(venue.staffPageUrl, { viewport });

    expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(
        viewport.width,
    );
});
