import * as countdown from "@/screens/alarm/countdown";
import { fireEvent, screen } from "@testing-library/react-native";
import {
    annaPhone,
    createUserWithFriends,
    denizPhone,
    listAlertLinks,
    waitForAlertLink,
} from "./alarm";
import { launchApp, openTab, pressControl, server } from "./app";

export const queuedTitle = "Alarm queued, not sent yet";
export const sentTitle = "Alert sent, no reply yet";

/** Launches the app on the Safety tab of a member with two friends. */
export async function launchOnSafetyTab({
    userOptions,
    prepareServices,
}: { userOptions?; prepareServices? } = {}) {
    const user = await createUserWithFriends(server, userOptions);
    const app = await launchApp({ user, prepareServices });
    await openTab("Safety");
    await screen.findByText(/Anna and Deniz$/);
    return { user, ...app };
}

export const findHoldButton = () =>
    screen.findByRole("button", { name: "Send alarm" });

let countdownSpy;

/** Keeps a countdown from ending by itself, so that a slow test still finds its controls. */
export function suspendCountdown() {
    countdownSpy = jest
        .spyOn(countdown, "getRemainingCountdownMs")
        .mockReturnValue(3_600_000);
}

export const restoreCountdown = () => countdownSpy?.mockRestore();

afterEach(() => {
    restoreCountdown();
});

/** Starts a suspended countdown with the screen-reader action, which takes no time. */
export async function startCountdown() {
    suspendCountdown();
    fireEvent(await findHoldButton(), "accessibilityAction", {
        nativeEvent: { actionName: "activate" },
    });
    await screen.findByText("Sending your alarm in");
}

export async function sendAlarm() {
    await startCountdown();
    await pressControl("Send now");
}

export async function expectOneAlertPerFriend() {
    for (const phone of [annaPhone, denizPhone]) {
        await waitForAlertLink(server, phone);
        expect(await listAlertLinks(server, phone)).toHaveLength(1);
    }
}
