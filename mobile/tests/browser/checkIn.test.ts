import jsQR from "jsqr";
import { createMeetupFixture } from "../support/meetup";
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

/** Decodes the pixels of the QR image that the venue's page displays. */
async function decodeQrImage(venuePage) {
    const { pixels, size } = await venuePage
        .locator("#qr-image[src]")
        .evaluate(async (image) => {
            await image.decode();
            const size = image.naturalWidth;
            const context = new OffscreenCanvas(size, size).getContext("2d");
            context.drawImage(image, 0, 0);
            return {
                size,
                pixels: [...context.getImageData(0, 0, size, size).data],
            };
        });
    return jsQR(Uint8ClampedArray.from(pixels), size, size).data;
}

test("the QR image of the venue page checks both members in", async () => {
    const { lena, jonas, venue, planMeetup } =
        await createMeetupFixture(server);
    await planMeetup();
    const page = await openApp(lena);
    await openTab(page, "Chats");
    await pressControl(page, /^Jonas, /);
    await pressControl(page, "Check in");
    await page.getByTestId("camera").waitFor();
    const payload = await decodeQrImage(await openPage(venue.qrPageUrl));

    await page.evaluate(
        (code) => window.fakeServices.scanner.payloads.emit(code),
        payload,
    );
    await waitForText(page, "Waiting for Jonas");
    const checkIn = await jonas.post("/check-ins", { code: payload });

    expect(checkIn.state).toBe("complete");
    await waitForText(page, "You're both checked in");
});
