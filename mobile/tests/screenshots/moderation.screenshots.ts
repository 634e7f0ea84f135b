import {
    openApp,
    openTab,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "../browser/support/browser";
import { createChat } from "../support/chat";
import {
    createHarassmentCase,
    createModerator,
    createReport,
} from "../support/moderation";
import { captureScreen } from "./capture";
import { captureAfterText } from "./captureAfterText";

setUpBrowser();

async function openSettings(user) {
    const page = await openApp(user);
    await pressControl(page, "Profile and settings");
    return page;
}

/** Opens the screen behind a control, captures it and goes back. */
async function captureSubscreen(page, controlName, text, stateName) {
    await pressControl(page, controlName);
    await captureAfterText(page, text, stateName);
    await pressControl(page, "Back");
}

test("report and block", async () => {
    const page = await openApp((await createChat(server)).lena);
    await openTab(page, "Chats");
    await pressControl(page, /^Jonas, /);
    await pressControl(page, "Report");
    await captureAfterText(page, "Report sent", "report-sheet");

    await pressControl(page, "Harassment", "radio");
    await page
        .getByLabel("What happened? (optional)")
        .fill("He keeps writing after I said no.");
    await pressControl(page, "Close");
    await captureAfterText(page, "isn't sent yet", "report-sheet-unsent");
    await pressControl(page, "Discard");

    await page.route(/\/reports$/, (route) => route.abort());
    await pressControl(page, "Report");
    await captureAfterText(page, "Your report wasn't sent", "report-offline");
    await pressControl(page, "Close");

    await page.route(/\/blocks\//, (route) => route.abort());
    await pressControl(page, "Block");
    await captureAfterText(page, "The block wasn't saved", "block-offline");
});

test("a member's lists", async () => {
    const emptyPage = await openSettings(await server.createUser());
    await captureSubscreen(
        emptyPage,
        /^Blocked members/,
        "Nobody is blocked",
        "blocked-members-empty",
    );
    await captureSubscreen(
        emptyPage,
        /^Past connections/,
        "No past connections",
        "past-connections-empty",
    );
    await captureSubscreen(
        emptyPage,
        /^Your reports/,
        "No reports",
        "own-reports-empty",
    );

    await emptyPage.route(/\/past-connections/, () => {});
    await captureSubscreen(
        emptyPage,
        /^Past connections/,
        "Past connections",
        "past-connections-loading",
    );
    await emptyPage.context().setOffline(true);
    await captureSubscreen(
        emptyPage,
        /^Blocked members/,
        "No connection",
        "blocked-members-offline",
    );

    const { lena, jonas, reportId } = await createHarassmentCase(server);
    const maximilian = await server.createUser({
        displayName: "Maximilian-Alexander",
    });
    await server.createConnection(lena, maximilian);
    await lena.put(`/blocks/${jonas.id}`);
    await createReport(lena, maximilian, "fake");
    await lena.put(`/blocks/${maximilian.id}`);
    await (
        await createModerator(server)
    ).post(`/moderation/reports/${reportId}/ban`, { reason: "harassment" });
    await lena.delete("/unread-report-outcomes");
    const page = await openSettings(lena);
    await captureSubscreen(
        page,
        /^Your reports/,
        "We suspended",
        "own-reports",
    );
    await captureSubscreen(
        page,
        /^Past connections/,
        "Until",
        "past-connections",
    );
    await pressControl(page, /^Blocked members/);
    await captureAfterText(page, "Since", "blocked-members");
    await pressControl(page, "Unblock Jonas");
    await captureAfterText(page, "Unblock Jonas?", "blocked-members-unblock");

    await captureAfterText(
        await openApp(jonas),
        "Your account is suspended",
        "banned",
    );
});

test("console without items", async () => {
    const page = await openSettings(await createModerator(server));
    await pressControl(page, /^Moderation/);
    await captureAfterText(page, "All clear", "moderation-empty");
    await captureSubscreen(
        page,
        "Banned members",
        "No bans",
        "moderation-bans-empty",
    );
    await captureSubscreen(
        page,
        "Audit log",
        "No decisions yet",
        "moderation-audit-log-empty",
    );

    await page.route(/\/moderation\/photos/, () => {});
    await pressControl(page, /^Photos/, "tab");
    await captureScreen(page, "moderation-loading");
    await page.route(/\/moderation\/revisions/, (route) => route.abort());
    await pressControl(page, /^Profiles/, "tab");
    await captureAfterText(page, "No connection", "moderation-offline");
});

test("console with items", async () => {
    const { jonas } = await createHarassmentCase(server);
    const kim = await server.createUser({
        displayName: "Kim",
        photoStatuses: ["approved", "approved", "pending", "pending"],
    });
    const deniz = await server.createUser({
        displayName: "Deniz",
        reviewStatus: "pending",
        bio: "New in Munich. I bake too much bread and need help eating it.",
        interests: ["baking", "cycling", "concerts"],
    });
    await kim.put("/me/profile", {
        displayName: "Kimi",
        bio: "Find me by the Isar.",
        interests: ["hiking"],
        visibility: "verified",
    });
    await createReport(
        kim,
        jonas,
        "fake",
        "The photos look like they are from an advert.",
    );
    await createReport(deniz, kim);
    const page = await openSettings(await createModerator(server));
    await pressControl(page, /^Moderation/);
    await captureAfterText(page, "He keeps writing", "moderation-reports");

    await pressControl(page, /^Photos/, "tab");
    await captureAfterText(page, "Approve", "moderation-photos");
    await page.getByRole("button", { name: "Reject: Kimi" }).first().click();
    await captureAfterText(page, "Face not visible", "moderation-reject");
    await pressControl(page, "Face not visible");
    await pressControl(page, /^Profiles/, "tab");
    await captureAfterText(page, "New in Munich", "moderation-profiles");
    await pressControl(page, "Approve: Deniz");

    await pressControl(page, /^Reports/, "tab");
    await pressControl(page, "Jonas, Harassment");
    await captureAfterText(page, "I know where you work", "moderation-report");
    await page.getByText("No bio").last().scrollIntoViewIfNeeded();
    await captureScreen(page, "moderation-report-evidence");
    await pressControl(page, "Dismiss");
    await captureAfterText(page, "Not enough evidence", "moderation-dismiss");
    await pressControl(page, "Close");
    await pressControl(page, "Ban");
    await pressControl(page, "Harassment or threats", "radio");
    await captureScreen(page, "moderation-ban");
    await pressControl(page, "Ban Jonas");
    await waitForText(page, "Jonas is banned.");
    await page.getByText("Jonas is banned.").waitFor({ state: "hidden" });

    await captureSubscreen(
        page,
        "Audit log",
        "By Mara",
        "moderation-audit-log",
    );
    await pressControl(page, "Banned members");
    await captureAfterText(page, "Unban", "moderation-bans");
    await pressControl(page, "Unban Jonas");
    await captureAfterText(page, "Appeal upheld", "moderation-unban");
    await pressControl(page, "Close");
    await page.getByLabel("Search by email").fill("kim@example.org");
    await captureAfterText(
        page,
        "No ban for this address",
        "moderation-bans-no-match",
    );
});
