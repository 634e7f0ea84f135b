import { fireEvent, screen } from "@testing-library/react-native";
import {
    expectOneAlertPerFriend,
    findHoldButton,
    launchOnSafetyTab,
    queuedTitle,
    sentTitle,
} from "../support/alarmScreen";

test("in airplane mode the alarm is queued with the 112 prompt, and is sent after reconnecting", async () => {
    const { user, setOnline } = await launchOnSafetyTab();
    setOnline(false);

    fireEvent(await findHoldButton(), "pressIn");

    await screen.findByText(queuedTitle);
    expect(screen.getByText(/call 112 now/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call 112" })).toBeOnTheScreen();
    expect((await user.get("/alarms")).sent).toEqual([]);

    setOnline(true);

    await screen.findByText(sentTitle);
    await expectOneAlertPerFriend();
});
