import { act, screen } from "@testing-library/react-native";
import { pressControl, server, typeText } from "../support/app";
import { createMeetupFixture } from "../support/meetup";
import { launchIntoCheckIn, showCodeToCamera } from "../support/meetupScreens";
import { network } from "../support/network";

let fixture;

beforeEach(async () => {
    fixture = await createMeetupFixture(server);
    await fixture.planMeetup();
});

test("without the camera, the typed code checks in", async () => {
    await fixture.scanCode(fixture.jonas);
    await launchIntoCheckIn(fixture.lena, "blocked");
    await screen.findByRole("button", { name: "Open settings" });

    await pressControl("Type the code");
    const { digits } = await fixture.getVenueCode();
    await typeText(
        "Six-digit code",
        `${digits.slice(0, 3)} ${digits.slice(3)}`,
    );
    await pressControl("Send code");

    expect(await screen.findByText("You're both checked in")).toBeOnTheScreen();
});

test("the camera starts after it is allowed in the settings app", async () => {
    const app = await launchIntoCheckIn(fixture.lena, "blocked");
    await screen.findByText("The camera is off");

    app.services.scanner.permission = "granted";
    app.setForeground(true);

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a refused code that stays in view is explained and sent once", async () => {
    const { payload } = await fixture.getVenueCode();
    const app = await launchIntoCheckIn(fixture.lena);
    await server.post(`/dev/venues/${fixture.venue.id}/deactivate`);
    let scanCount = 0;
    network.interceptor = (request, send) => {
        scanCount += Number(request.url.endsWith("/check-ins"));
        return send();
    };

    await showCodeToCamera(app, payload);
    await screen.findByText(/^This venue is no longer a partner/);
    await showCodeToCamera(app, payload);
    await screen.findByText(/^This venue is no longer a partner/);

    expect(scanCount).toBe(1);
});

test("a scan that failed offline can be repeated", async () => {
    const app = await launchIntoCheckIn(fixture.lena);
    const { payload } = await fixture.getVenueCode();
    app.setOnline(false);
    await showCodeToCamera(app, payload);
    await screen.findByText(/your check-in isn't confirmed/);

    app.setOnline(true);
    await pressControl("Try again");
    await showCodeToCamera(app, payload);

    expect(await screen.findByText("Waiting for Jonas")).toBeOnTheScreen();
});

test("an expired attempt can be scanned again", async () => {
    await fixture.scanCode(fixture.lena);
    await server.advanceClock(11 * 60);
    const app = await launchIntoCheckIn(fixture.lena);

    await pressControl("Scan again");
    await showCodeToCamera(app, (await fixture.getVenueCode()).payload);

    expect(await screen.findByText("Waiting for Jonas")).toBeOnTheScreen();
});

test("offline at the end of the countdown, the result is stated as unknown", async () => {
    await fixture.scanCode(fixture.lena);
    const app = await launchIntoCheckIn(fixture.lena);
    await screen.findByText("Waiting for Jonas");
    app.setOnline(false);
    await screen.findByText(/Your scan still counts/);

    const clock = jest
        .spyOn(Date, "now")
        .mockReturnValue(Date.now() + 11 * 60_000);

    expect(
        await screen
            .findByText("The 10 minutes are up")
            .finally(() => clock.mockRestore()),
    ).toBeOnTheScreen();
});

test("a camera that failed to start can be tried again", async () => {
    const { services } = await launchIntoCheckIn(fixture.lena);
    await screen.findByTestId("camera");
    act(() => services.scanner.failures.emit());
    await screen.findByText("The camera didn't start");

    await pressControl("Try again");

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});
