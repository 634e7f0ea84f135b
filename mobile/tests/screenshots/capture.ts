import path from "node:path";
import { repositoryDirectory } from "../support/paths";

const frameIntervalMs = 100;

const allVariants = ["en", "de"].flatMap((language) =>
    ["light", "dark"].flatMap((colorScheme) =>
        [390, 320].map((width) => ({ language, colorScheme, width })),
    ),
);
const formatVariant = ({ language, colorScheme, width }) =>
    `${language}-${colorScheme}-${width}`;

// VARIANTS=en-light-390,de-dark-320 renders a subset.
const variants = allVariants.filter(
    (variant) =>
        process.env.VARIANTS?.split(",").includes(formatVariant(variant)) ??
        true,
);

async function applyVariant(page, { language, colorScheme, width }) {
    // react-native-web misses a scheme change that arrives in the same frame as another update.
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(frameIntervalMs);
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await page.evaluate(`
        Object.defineProperty(navigator, "languages", { configurable: true, value: ["${language}"] });
        window.dispatchEvent(new Event("languagechange"));
    `);
}

/** Waits until two consecutive frames match, or gives up on a screen that animates forever. */
async function takeStableScreenshot(page, filePath) {
    const maxFrameCount = 3;
    let previousFrame;
    for (let frameCount = 0; frameCount < maxFrameCount; frameCount++) {
        await page.waitForTimeout(frameIntervalMs);
        const frame = await page.screenshot({ path: filePath, scale: "css" });
        if (previousFrame?.equals(frame)) {
            return;
        }
        previousFrame = frame;
    }
}

/** Returns the visible controls that a screen reader could not name, or that have no role. */
function listUnlabelledControls(page) {
    return page.evaluate(`
        [...document.querySelectorAll('[tabindex="0"], input, textarea')]
            .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
            .filter((element) => {
                const hasRole = element.matches("[role], button, a, input, textarea");
                return !hasRole || !(element.ariaLabel || element.textContent.trim());
            })
            .map((element) => element.outerHTML.slice(0, 200))
    `);
}

function getFilePath(stateName, variant) {
    return path.join(
        repositoryDirectory,
        "screenshots",
        `${stateName}.${formatVariant(variant)}.png`,
    );
}

/**
 * Saves the app's current state in every variant, checks its controls, and returns to English, light, 390 pt.
 * `serverTexts` maps each language to a text that the server translates, which each variant waits for.
 */
export async function captureScreen(page, stateName, serverTexts?) {
    for (const variant of variants) {
        await applyVariant(page, variant);
        if (serverTexts) {
            await page.getByText(serverTexts[variant.language]).waitFor();
        }
        await takeStableScreenshot(page, getFilePath(stateName, variant));
    }
    await applyVariant(page, allVariants[0]);
    expect(await listUnlabelledControls(page)).toEqual([]);
}

/** Saves a page that the server renders, in every variant or at one fixed viewport. */
export async function captureWebPage(page, stateName, viewport?) {
    for (const variant of variants) {
        await page.route("**/*", (route) =>
            route.continue({
                headers: {
                    ...route.request().headers(),
                    "accept-language": variant.language,
                },
            }),
        );
        await applyVariant(page, variant);
        if (viewport) {
            await page.setViewportSize(viewport);
        }
        await page.reload();
        await page.screenshot({
            path: getFilePath(stateName, variant),
            scale: "css",
            fullPage: true,
        });
    }
}
