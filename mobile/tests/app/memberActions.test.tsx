import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, pressControl, server, typeText } from "../support/app";
import { createChat } from "../support/chat";
import { launchIntoChat } from "../support/chatScreen";
import { createHarassmentCase, createModerator } from "../support/moderation";
import { launchIntoSettingsRow } from "../support/moderationScreens";

const noteLabel = "What happened? (optional)";

async function openReportSheet() {
    const { lena } = await createChat(server);
    const app = await launchIntoChat(lena);
    await pressControl("Report");
    await typeText(noteLabel, "He threatened me");
    return { app, lena };
}

test("Block in the report sheet also sends the reason and note", async () => {
    const { lena } = await openReportSheet();
    await pressControl("Harassment", "radio");

    await pressControl("Block Jonas");

    await waitFor(async () => {
        expect((await lena.get("/reports")).items).toMatchObject([
            { reason: "harassment", note: "He threatened me" },
        ]);
        expect((await lena.get("/blocks")).items).toHaveLength(1);
    });
    await waitFor(() =>
        expect(screen.queryByText("Report sent")).not.toBeOnTheScreen(),
    );
});

test("closing the report sheet asks before it drops a note", async () => {
    await openReportSheet();

    await pressControl("Close");

    expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue(
        "He threatened me",
    );
    await pressControl("Discard");
    expect(screen.queryByText("Report sent")).toBeNull();
});

test("a note that could not be sent stays in the sheet", async () => {
    const { app } = await openReportSheet();
    app.setOnline(false);

    await pressControl("Send details");

    await screen.findByText(/can't be reached/);
    expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue(
        "He threatened me",
    );
});

test("a block that failed says so and can be retried", async () => {
    const app = await launchIntoChat((await createChat(server)).lena);
    app.setOnline(false);
    await pressControl("Block");
    await screen.findByText("The block wasn't saved");
    expect(screen.getByText(/may still see your profile/)).toBeOnTheScreen();
    app.setOnline(true);

    await pressControl("Try again");

    await screen.findByText("Jonas is blocked and won't be told.");
});

test("Unblock removes the member from the blocked list", async () => {
    const { lena, jonas } = await createChat(server);
    await lena.put(`/blocks/${jonas.id}`);
    await launchIntoSettingsRow(lena, "Blocked members");

    await pressControl("Unblock Jonas");
    await pressControl("Unblock");

    await screen.findByText("Nobody is blocked");
});

test("a deleted account is reported from Past connections", async () => {
    const { lena, jonas } = await createChat(server);
    await jonas.delete("/me");
    await launchIntoSettingsRow(lena, "Past connections");

    await pressControl("Report Jonas");

    await screen.findByText("Report sent");
});

test("the reporter learns the outcome without push", async () => {
    const { lena, reportId } = await createHarassmentCase(server);
    const moderator = await createModerator(server);
    await moderator.post(`/moderation/reports/${reportId}/ban`, {
        reason: "harassment",
    });

    await launchApp({ user: lena });

    await screen.findByText(/We've decided on your report/);
    await pressControl("Profile and settings");
    await pressControl(/^Your reports/);
    await screen.findByText(/We suspended this account/);
    await waitFor(async () =>
        expect((await lena.get("/reports")).unreadCount).toBe(0),
    );
});
