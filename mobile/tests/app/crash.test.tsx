import { screen } from "@testing-library/react-native";
import {
    expectOneAlertPerFriend,
    launchOnSafetyTab,
    sendAlarm,
} from "../support/alarmScreen";

// Stands for any component that throws while an alarm is unsent.
jest.mock("@/tasks/HelplineTasks", () => ({
    HelplineTasks() {
        const { useAppSelector } = jest.requireActual("@/store/hooks");
        const { selectDeviceAlarm } = jest.requireActual("@/store/alarmSlice");
        if (useAppSelector(selectDeviceAlarm)?.phase === "sending") {
            throw new Error("render failed");
        }
        return null;
    },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test("a crash keeps 112 in reach and does not stop the alarm queue", async () => {
    const { setOnline } = await launchOnSafetyTab();
    setOnline(false);
    await sendAlarm();
    await screen.findByText(/Isara keeps trying while it stays open/);

    setOnline(true);

    await expectOneAlertPerFriend();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call 112" })).toBeOnTheScreen();
});
