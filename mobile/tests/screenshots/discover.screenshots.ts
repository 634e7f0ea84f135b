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

function createJonas() {
    return server.createUser({
        displayName: "Jonas",
        age: 31,
        bio: "Bouldering after work, Isar walks on Sundays. I make a serious Kaiserschmarrn.",
        interests: ["climbing", "cooking", "concerts", "fleaMarkets"],
        location: { lat: 48.165, lng: 11.58 },
        photoStatuses: ["approved", "approved", "approved"],
    });
}

async function openDiscover(user) {
    const page = await openApp(user);
    await openTab(page, "Discover");
    return page;
}

test("card, profile, filters and a new connection", async () => {
    const jonas = await createJonas();
    const lena = await server.createUser({ displayName: "Lena" });
    await jonas.put(`/likes/${lena.id}`);
    const page = await openDiscover(lena);
    await captureAfterText(page, "Jonas, 31", "discover-card");
    await pressControl(page, "Within 10 km");
    await captureAfterText(page, "Show people", "discover-distance");
    await pressControl(page, "Close");
    await pressControl(page, "Filters");
    await pressControl(page, "A woman", "radio");
    await pressControl(page, "Men", "checkbox");
    await captureScreen(page, "discover-filters");
    await pressControl(page, "Save");
    await captureAfterText(page, "Agree and save", "discover-filters-consent");
    await pressControl(page, "Cancel");
    await pressControl(page, "Back");
    await pressControl(page, /Open profile/);
    await captureAfterText(page, "Interests", "discover-profile");
    await pressControl(page, "Like");
    await captureAfterText(
        page,
        "You and Jonas like each other.",
        "discover-connected",
    );
    await pressControl(page, "Maybe later");
    await captureScreen(page, "discover-empty");
    await pressControl(page, "Filters");
    await pressControl(page, "Save");
    await pressControl(page, "Agree and save");
    await pressControl(page, "Change filters");
    await page
        .getByText("Withdraw consent and delete")
        .scrollIntoViewIfNeeded();
    await captureScreen(page, "discover-filters-stored");
});

test("a long name without a bio, for a hidden viewer", async () => {
    await server.createUser({
        displayName: "Maximilian-Alexander",
        bio: "",
        interests: ["climbing", "fleaMarkets", "concerts"],
    });
    const page = await openDiscover(
        await server.createUser({ visibility: "hidden" }),
    );
    await captureAfterText(page, "Maximilian", "discover-card-long-name");
});

test("trial preview and locked", async () => {
    await createJonas();
    const page = await openDiscover(
        await server.createUser({ state: "trial" }),
    );
    await captureAfterText(page, "Age 31", "discover-trial");
    await captureScreen(
        await openDiscover(await server.createUser({ state: "expiredTrial" })),
        "discover-locked",
    );
});

test("location denied, loading, offline and an unavailable profile", async () => {
    const jonas = await createJonas();
    const page = await openApp(
        await server.createUser({ visibility: "hidden" }),
    );
    await page.waitForFunction("window.fakeServices");
    await page.evaluate(`window.fakeServices.location.permission = "denied"`);
    await openTab(page, "Discover");
    await captureAfterText(
        page,
        "Or choose a city",
        "discover-location-denied",
    );
    await page.route(/\/discover\??$/, () => {});
    await pressControl(page, "Munich", "radio");
    await captureAfterText(page, "Munich · 10 km", "discover-loading");
    await captureAfterText(page, "Try again", "discover-offline");
    await page.unrouteAll();
    await pressControl(page, "Try again");
    await pressControl(page, "Munich · 10 km");
    await captureScreen(page, "discover-distance-city");
    await pressControl(page, "Close");
    await jonas.put("/me/profile", {
        displayName: "Jonas",
        bio: "",
        interests: [],
        visibility: "hidden",
    });
    await pressControl(page, /Open profile/);
    await captureAfterText(
        page,
        "This profile isn't available",
        "discover-profile-unavailable",
    );
});
