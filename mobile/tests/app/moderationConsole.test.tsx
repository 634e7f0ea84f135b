import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchApp, pressControl, server, typeText } from "../support/app";
import { createHarassmentCase, createModerator } from "../support/moderation";
import { launchIntoSettingsRow } from "../support/moderationScreens";

async function openPhotoQueue(displayNames) {
    const members = [];
    for (const displayName of displayNames) {
        members.push(
            await server.createUser({
                displayName,
                photoStatuses: ["pending"],
            }),
        );
    }
    const app = await launchIntoSettingsRow(
        await createModerator(server),
        "Moderation",
    );
    await pressControl(/^Photos/, "tab");
    await screen.findByLabelText(`Photo of ${displayNames[0]}`);
    return { app, members };
}

/** Pressing the selected tab refetches only the counts, as their poll does, or joins a running request. */
function refetchCountsUntil(expectedTabName) {
    return waitFor(
        () => {
            const tab = screen.getByRole("tab", { name: /^Photos/ });
            fireEvent.press(tab);
            expect(tab).toHaveAccessibleName(expectedTabName);
        },
        { interval: 500 },
    );
}

test("an approved photo leaves the queue before the server answers", async () => {
    await openPhotoQueue(["Kim", "Deniz"]);

    await pressControl("Approve: Kim");

    expect(screen.queryByLabelText("Photo of Kim")).toBeNull();
    await screen.findByRole("tab", { name: "Photos, 1 waiting" });
});

test("an empty queue reloads when its count rises", async () => {
    await openPhotoQueue(["Kim"]);
    await pressControl("Approve: Kim");
    await screen.findByRole("tab", { name: "Photos, 0 waiting" });
    await server.createUser({
        displayName: "Deniz",
        photoStatuses: ["pending"],
    });

    await refetchCountsUntil("Photos, 1 waiting");

    expect(await screen.findByLabelText("Photo of Deniz")).toBeOnTheScreen();
});

test("a queue empties when its count falls to zero", async () => {
    const { members } = await openPhotoQueue(["Kim"]);
    await members[0].delete("/me");

    await refetchCountsUntil("Photos, 0 waiting");

    await waitFor(() =>
        expect(screen.queryByLabelText("Photo of Kim")).not.toBeOnTheScreen(),
    );
});

test("a double tap cannot approve the next photo", async () => {
    await openPhotoQueue(["Kim", "Deniz"]);

    fireEvent.press(screen.getByRole("button", { name: "Approve: Kim" }));

    expect(
        screen.getByRole("button", { name: "Approve: Deniz" }),
    ).toBeDisabled();
    await screen.findByRole("button", {
        name: "Approve: Deniz",
        disabled: false,
    });
});

test("a photo returns to the queue when its decision fails", async () => {
    const { app } = await openPhotoQueue(["Kim"]);
    app.setOnline(false);

    await pressControl("Approve: Kim");

    await screen.findByText(/can't be reached/);
    await screen.findByLabelText("Photo of Kim");
});

test("a rejection gives the member its reason", async () => {
    const { members } = await openPhotoQueue(["Kim"]);

    await pressControl("Reject: Kim");
    await pressControl("Face not visible");

    await screen.findByRole("tab", { name: "Photos, 0 waiting" });
    const { photos } = await members[0].get("/me/profile");
    expect(photos[0].rejectionReason).toBe("noFace");
});

test("a moderator reads the evidence and bans the member", async () => {
    const { jonas } = await createHarassmentCase(server);
    await launchIntoSettingsRow(await createModerator(server), "Moderation");
    await pressControl("Jonas, Harassment");
    await screen.findByText(/I know where you work/);

    await pressControl("Ban");
    await pressControl("Harassment or threats", "radio");
    await pressControl("Ban Jonas");

    await screen.findByText("All clear");
    expect((await jonas.get("/me")).accountState).toBe("banned");
});

test("the second moderator learns that the report is decided", async () => {
    const { reportId } = await createHarassmentCase(server);
    await launchIntoSettingsRow(await createModerator(server), "Moderation");
    await pressControl("Jonas, Harassment");
    await pressControl("Dismiss");
    await pressControl("Not enough evidence", "radio");
    const colleague = await createModerator(server);
    await colleague.post(`/moderation/reports/${reportId}/ban`, {
        reason: "harassment",
    });

    await pressControl("Dismiss report");

    await screen.findByText("Another moderator has already decided this.");
});

test("an appeal is found by email and upheld", async () => {
    const jonas = await server.createUser({
        displayName: "Jonas",
        state: "banned",
    });
    await server.createUser({ displayName: "Kim", state: "banned" });
    await launchIntoSettingsRow(await createModerator(server), "Moderation");
    await pressControl("Banned members");
    await screen.findByText("Kim");
    await typeText("Search by email", ` ${jonas.email.toUpperCase()} `);
    await waitFor(() =>
        expect(screen.queryByText("Kim")).not.toBeOnTheScreen(),
    );

    await pressControl("Unban Jonas");
    await pressControl("Appeal upheld", "radio");
    await pressControl("Unban");

    await screen.findByText("No ban for this address");
    expect((await jonas.get("/me")).accountState).toBe("active");
});

test("a failed search does not show the previous list as its result", async () => {
    await server.createUser({ displayName: "Kim", state: "banned" });
    const { setOnline } = await launchIntoSettingsRow(
        await createModerator(server),
        "Moderation",
    );
    await pressControl("Banned members");
    await screen.findByText("Kim");
    setOnline(false);

    await typeText("Search by email", "jonas@example.org");

    await screen.findByText(/can't be reached/);
    expect(screen.queryByText("Kim")).toBeNull();
});

test("a ban moves the open app to the notice, which keeps the safety tools", async () => {
    const jonas = await server.createUser({ displayName: "Jonas" });
    const moderator = await createModerator(server);
    await launchApp({ user: jonas });
    await screen.findByRole("button", { name: "Profile and settings" });

    await moderator.post(`/moderation/members/${jonas.id}/ban`, {
        reason: "scam",
    });

    await screen.findByText("Your account is suspended");
    expect(screen.getByText("Scam or advertising")).toBeOnTheScreen();
    await pressControl("Emergency alarm");
    await screen.findByRole("button", { name: "Call 112" });
});
