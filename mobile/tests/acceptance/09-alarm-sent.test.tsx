import { fireEvent, screen } from "@testing-library/react-native";
import {
    annaPhone,
    denizPhone,
    requestPage,
    waitForAlertLink,
} from "../support/alarm";
import {
    findHoldButton,
    launchOnSafetyTab,
    sentTitle,
} from "../support/alarmScreen";
import { pressControl, server } from "../support/app";

test("a held and uncancelled alarm reaches both friends with the location, and appears in the timeline", async () => {
    await launchOnSafetyTab();

    fireEvent(await findHoldButton(), "pressIn");
    await screen.findByRole("button", { name: "Cancel alarm" });
    await screen.findByText(sentTitle);

    for (const phone of [annaPhone, denizPhone]) {
        const page = await requestPage(await waitForAlertLink(server, phone));
        expect(page).toContain("48.13740, 11.57550");
    }
    await pressControl("Back");
    await pressControl(/^Timeline/);
    expect(
        await screen.findByRole("button", { name: /^Alarm,/ }),
    ).toBeOnTheScreen();
});
