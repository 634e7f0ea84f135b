import { openApp, pressControl, server, setUpBrowser } from "./support/browser";

setUpBrowser();

test("holding a photo and dragging it onto the first makes it the main photo", async () => {
    const user = await server.createUser({ hasNoProfile: true });
    const page = await openApp(user);
    await page.getByLabel("First name", { exact: true }).fill("Lena");
    await pressControl(page, "Continue");
    await page.evaluate("fakeServices.photos.selectionCount = 2");
    await pressControl(page, "Add photo");
    await page.getByRole("button", { name: "Photo 2 of 2, In review" }).hover();
    const listPhotoIds = async () =>
        (await user.get("/me/profile")).photos.map(({ id }) => id);
    const [firstId, secondId] = await listPhotoIds();
    const target = await page
        .getByRole("button", { name: /^Photo 1 of 2/ })
        .boundingBox();

    await page.mouse.down();
    await page.waitForFunction(
        `fakeServices.haptics.playedFeedback.includes("impact")`,
    );
    await page.mouse.move(
        target.x + target.width / 2,
        target.y + target.height / 2,
        { steps: 5 },
    );
    await Promise.all([
        page.waitForResponse(
            (response) =>
                response.request().method() === "PUT" &&
                response.url().endsWith("/photo-order"),
        ),
        page.mouse.up(),
    ]);

    expect(await listPhotoIds()).toEqual([secondId, firstId]);
    expect(await page.getByRole("dialog").count()).toBe(0);
});
