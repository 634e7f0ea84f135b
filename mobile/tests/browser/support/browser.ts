import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { chromium } from "playwright-core";
import serveStaticFiles from "serve-handler";
import { startDevServer } from "../../support/devServer";
import { previewDirectory } from "../../support/paths";
import { buildSessionEntries } from "../../support/storedSession";

/** The server of the current test. */
export let server;

let browser;
let previewUrl;
let pageErrors;

/** Gives the file a Chromium and the exported preview, and each of its tests a server. */
export function setUpBrowser({ isSeeded = false } = {}) {
    const previewServer = createServer((request, response) =>
        serveStaticFiles(request, response, { public: previewDirectory }),
    );

    beforeAll(async () => {
        await once(previewServer.listen(0, "127.0.0.1"), "listening");
        previewUrl = `http://127.0.0.1:${previewServer.address().port}`;
        const executablePath =
            process.env.CHROMIUM_PATH ??
            execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
        browser = await chromium.launch({
            executablePath,
            args: ["--disable-quic", "--disable-gpu"],
        });
    });

    beforeEach(async () => {
        pageErrors = [];
        server = await startDevServer({
            isSeeded,
            environment: { ALLOWED_ORIGINS: previewUrl },
        });
    });

    afterEach(async () => {
        await Promise.all(browser.contexts().map((context) => context.close()));
        await server.stop();
        expect(pageErrors).toEqual([]);
    });

    afterAll(async () => {
        await browser.close();
        previewServer.close();
    });
}

/** Opens a URL in a new phone-sized browser context. `options` are Playwright's context options. */
export async function openPage(url, options = {}) {
    const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        ...options,
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    await page.goto(url);
    return page;
}

/** Opens the app, signed in as `user` if one is given. */
export async function openApp(user?) {
    const entries = Object.entries(user ? await buildSessionEntries(user) : {});
    const localStorage = entries.map(([name, value]) => ({ name, value }));
    return openPage(`${previewUrl}/?api=${server.url}`, {
        storageState: {
            cookies: [],
            origins: [{ origin: previewUrl, localStorage }],
        },
    });
}

/** Clicks the visible control whose accessibility label is `name`, or matches it. */
export function pressControl(page, name, role = "button") {
    return page.getByRole(role, { name, exact: true }).last().click();
}

export function openTab(page, routeName) {
    return page.getByTestId(`tab-${routeName}`).click();
}

export function waitForText(page, text) {
    return page.getByText(text).filter({ visible: true }).first().waitFor();
}
