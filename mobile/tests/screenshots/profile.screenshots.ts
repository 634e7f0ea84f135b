import {
    openApp,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { captureScreen } from "./capture";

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
    await waitForText(page, "Show who you are");
    await captureScreen(page, "profile-setup-photos-empty");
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
    await waitForText(page, "Who can see you?");
    await captureScreen(page, "profile-setup-visibility");

    await page.context().setOffline(true);
    await pressControl(page, "Send for review");
    await waitForText(page, "saved on this phone");
    await captureScreen(page, "profile-setup-offline");
});

test("profile editing", async () => {
    const user = await server.createUser({
        ...lena,
        photoStatuses: ["approved", "approved", "pending", "rejected"],
    });
    const page = await openProfile(user);
    await waitForText(page, "Your profile is live");
    await captureScreen(page, "profile-edit");

    await findPhoto(page, "Photo 4 of 4, Rejected").click();
    await waitForText(page, "Make main photo");
    await captureScreen(page, "profile-photo-sheet");
    await pressControl(page, "Close");

    await page
        .getByLabel("Bio", { exact: true })
        .fill(`${lena.bio} Or the third.`);
    await page
        .getByText("Who can see you", { exact: true })
        .evaluate((heading) => heading.scrollIntoView({ block: "end" }));
    await captureScreen(page, "profile-edit-text");
    await pressControl(page, "Save changes");
    await waitForText(page, "Send for review?");
    await captureScreen(page, "profile-edit-review-warning");
    await pressControl(page, "Keep editing");

    await pressControl(page, "Back");
    await waitForText(page, "Discard your changes?");
    await captureScreen(page, "profile-edit-discard");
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

test("profile loading and error", async () => {
    const user = await server.createUser(lena);
    const heldRoutes = [];
    const page = await openProfile(user, async (page) => {
        await page.route("**/me/profile", (route) => heldRoutes.push(route));
        await page.addInitScript(`localStorage.removeItem("persist:profile")`);
        await page.reload();
        await page.getByTestId("tab-Companion").waitFor();
    });
    await waitForText(page, "Your profile");
    await captureScreen(page, "profile-edit-loading");

    await Promise.all(heldRoutes.map((route) => route.abort()));
    await waitForText(page, "No connection");
    await captureScreen(page, "profile-edit-error");
});
