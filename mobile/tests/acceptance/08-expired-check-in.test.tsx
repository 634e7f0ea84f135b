import { screen } from "@testing-library/react-native";
import { server } from "../support/app";
import { createMeetupFixture } from "../support/meetup";
import { launchIntoCheckIn, showCodeToCamera } from "../support/meetupScreens";

test("a single scan is expired after 11 minutes", async () => {
    const { lena, planMeetup, getVenueCode } =
        await createMeetupFixture(server);
    const meetup = await planMeetup();
    const app = await launchIntoCheckIn(lena);
    await showCodeToCamera(app, (await getVenueCode()).payload);
    await screen.findByText("Waiting for Jonas");

    await server.advanceClock(11 * 60);

    expect(await screen.findByText("The check-in expired")).toBeOnTheScreen();
    expect((await lena.get(`/meetups/${meetup.id}`)).checkIn.state).toBe(
        "expired",
    );
});
