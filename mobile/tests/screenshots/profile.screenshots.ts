import {
    openApp,
    pressControl,
    server,
    setUpBrowser,
} from "../browser/support/browser";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

const lena = {
    displayName: "Lena",
    age: 28,
    bio: "Museums on rainy days, lakes on all the others. Looking for someone to share the second slice of cake.",
    interests: ["art", "coffee", "swimming", "books"],
};

async function openProfile(user, prepareRoutes?) {
    const page = await openApp(user);
    await page.getByTestId("tab-Companion").waitFor();
    await prepareRoutes?.(page);
    await page.evaluate(
        `fakeServices.push.taps.emit({ id: "review", data: { type: "review", resourceId: "${user.id}" } })`,
    );
    return page;
}

const findPhoto = (page, label) => page.getByRole("button", { name: label });

test("profile setup", async () => {
    const page = await openApp(
        await server.createUser({ state: "trial", hasNoProfile: true }),
    );
    await page.getByLabel("First name", { exact: true }).fill("Lena");
    await captureScreen(page, "profile-setup-name");

    await pressControl(page, "Continue");
    await captureAfterText(
        page,
        "Show who you are",
        "profile-setup-photos-empty",
    );
    await pressControl(page, "Continue");
    await captureAfterText(
        page,
        "at least one photo",
        "profile-setup-photos-required",
    );
    await page.evaluate("fakeServices.photos.selectionCount = 3");
    await pressControl(page, "Add photo");
    await findPhoto(page, "Photo 3 of 3, In review").waitFor();
    await captureScreen(page, "profile-setup-photos");

    await pressControl(page, "Continue");
    await page.getByLabel("Bio", { exact: true }).fill(lena.bio);
    await captureScreen(page, "profile-setup-bio");

    await pressControl(page, "Continue");
    for (const interest of ["Hiking", "Swimming", "Coffee"]) {
        await pressControl(page, interest, "checkbox");
    }
    await captureScreen(page, "profile-setup-interests");

    await pressControl(page, "Continue");
    await captureAfterText(
        page,
        "Who can see you?",
        "profile-setup-visibility",
    );

    await page.context().setOffline(true);
    await pressControl(page, "Send for review");
    await captureAfterText(
        page,
        "saved on this phone",
        "profile-setup-offline",
    );
});

test("profile editing", async () => {
    const user = await server.createUser({
        ...lena,
        photoStatuses: ["approved", "approved", "pending", "rejected"],
    });
    const page = await openProfile(user);
    await captureAfterText(page, "Your profile is live", "profile-edit");

    await findPhoto(page, "Photo 4 of 4, Rejected").click();
    await captureAfterText(page, "Remove photo", "profile-photo-sheet");
    await pressControl(page, "Close");
    await findPhoto(page, "Photo 2 of 4, Approved").click();
    await captureAfterText(page, "Remove photo", "profile-photo-actions");
    await pressControl(page, "Remove photo");
    await captureAfterText(page, "Remove this photo?", "profile-photo-removal");
    await pressControl(page, "Close");

    await page
        .getByLabel("Bio", { exact: true })
        .fill(`${lena.bio} Or the third.`);
    await page
        .getByText("Who can see you", { exact: true })
        .evaluate((heading) => heading.scrollIntoView({ block: "end" }));
    await captureScreen(page, "profile-edit-text");
    await pressControl(page, "Save changes");
    await captureAfterText(
        page,
        "Send for review?",
        "profile-edit-review-warning",
    );
    await pressControl(page, "Keep editing");

    await pressControl(page, "Back");
    await captureAfterText(
        page,
        "Discard your changes?",
        "profile-edit-discard",
    );
});

test("rejected profile, refused photo and offline changes", async () => {
    const page = await openProfile(
        await server.createUser({ ...lena, reviewStatus: "rejected" }),
    );
    await page.evaluate(`fakeServices.photos.fileContent = "text"`);
    await pressControl(page, "Add photo");
    await findPhoto(page, "Photo 2 of 2, Failed").waitFor();
    await captureScreen(page, "profile-edit-rejected");

    await page.context().setOffline(true);
    await pressControl(page, "Add photo");
    await findPhoto(page, "Photo 3 of 3, Waiting").waitFor();
    await captureScreen(page, "profile-edit-offline");
});

test("profile in review", async () => {
    const page = await openProfile(
        await server.createUser({
            ...lena,
            reviewStatus: "pending",
            photoStatuses: ["pending"],
        }),
    );
    await findPhoto(page, "Photo 1 of 1, In review").waitFor();
    await captureScreen(page, "profile-edit-pending");
});

test("profile loading and error", async () => {
    const user = await server.createUser(lena);
    const heldRoutes = [];
    const page = await openProfile(user, async (page) => {
        await page.route("**/me/profile", (route) => heldRoutes.push(route));
        await page.addInitScript(`localStorage.removeItem("persist:profile")`);
        await page.reload();
        await page.getByTestId("tab-Companion").waitFor();
    });
    await captureAfterText(page, "Your profile", "profile-edit-loading");

    await Promise.all(heldRoutes.map((route) => route.abort()));
    await captureAfterText(page, "No connection", "profile-edit-error");
});

test("profile without a location", async () => {
    const user = await server.createUser({ ...lena, hasNoLocation: true });
    const page = await openProfile(user);
    await captureAfterText(page, "One step left", "profile-edit-no-location");
    await pressControl(page, "Back");
    await captureAfterText(page, "Quick topics", "companion-no-location");
});
