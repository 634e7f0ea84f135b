import { screen } from "@testing-library/react-native";
import { openTab, pressControl, server } from "../support/app";
import { createMeetupFixture } from "../support/meetup";
import { launchIntoCheckIn, showCodeToCamera } from "../support/meetupScreens";

test("two scans within 3 minutes complete the check-in, which appears in the timeline", async () => {
    const { lena, jonas, planMeetup, getVenueCode, scanCode } =
        await createMeetupFixture(server);
    await planMeetup();
    const app = await launchIntoCheckIn(lena);
    await showCodeToCamera(app, (await getVenueCode()).payload);
    await screen.findByText("Waiting for Jonas");

    await server.advanceClock(3 * 60);
    await scanCode(jonas);

    expect(await screen.findByText("You're both checked in")).toBeOnTheScreen();
    await pressControl("Done");
    await pressControl("Back");
    await openTab("Safety");
    await pressControl(/^Timeline/);
    expect(
        await screen.findByRole("button", { name: /^Checked in/ }),
    ).toBeOnTheScreen();
});
