import { openApp, openTab, server, setUpBrowser } from "./support/browser";

setUpBrowser();

test("at 320 pt, the German trial card shows Block above the tab bar", async () => {
    await server.createUser({
        interests: ["climbing", "fleaMarkets", "concerts"],
    });
    const page = await openApp(await server.createUser({ state: "trial" }));
    await page.setViewportSize({ width: 320, height: 640 });
    await page.addInitScript(
        'Object.defineProperty(navigator, "languages", { value: ["de"] })',
    );
    await page.reload();

    await openTab(page, "Discover");

    const button = await page
        .getByRole("button", { name: "Blockieren" })
        .boundingBox();
    const tab = await page.getByTestId("tab-Discover").boundingBox();
    expect(button.y + button.height).toBeLessThan(tab.y);
});
