import * as toastDuration from "@/components/Toast/getToastDurationMs";
import { screen } from "@testing-library/react-native";
import { createUserWithFriends } from "../support/alarm";
import { launchApp, openTab, pressControl, server } from "../support/app";

const message = "Anna no longer gets your alarms.";

// A slow test would otherwise outlast the toast.
jest.spyOn(toastDuration, "getToastDurationMs").mockReturnValue(3_600_000);

async function showRemovalToast() {
    await launchApp({ user: await createUserWithFriends(server) });
    await openTab("Safety");
    await pressControl(/^Trusted friends/);
    await pressControl(/^Anna/);
    await pressControl("Remove from my list");
    await screen.findByText(message);
}

test("a tap dismisses a toast", async () => {
    await showRemovalToast();

    await pressControl(message);

    expect(screen.queryByText(message)).toBeNull();
});

test("a toast moves to the next focused screen", async () => {
    await showRemovalToast();

    await pressControl("Type a number");

    await screen.findByText("Add a trusted friend");
    expect(
        screen.getAllByText(message, { includeHiddenElements: true }),
    ).toHaveLength(1);
    expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a toast stays in view when a sheet opens", async () => {
    await showRemovalToast();

    await pressControl(/^Deniz/);

    await screen.findByText("Remove from my list");
    expect(screen.getByText(message)).toBeOnTheScreen();
});
