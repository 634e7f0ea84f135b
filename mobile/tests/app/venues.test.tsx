import { screen } from "@testing-library/react-native";
import {
    launchApp,
    openTab,
    pressControl,
    server,
    typeText,
} from "../support/app";
import { createMeetupFixture } from "../support/meetup";
import { showCodeToCamera } from "../support/meetupScreens";

const safeWord = "Blauer Kolibri";

async function openVenues(options = {}, prepareServices?) {
    await server.post("/dev/venues", {
        name: "Café Föhnwind",
        safeWord,
        location: { lat: 48.15, lng: 11.5755 },
    });
    await server.post("/dev/venues", { name: "Bar Nachtfalter" });
    const app = await launchApp({
        user: await server.createUser(options),
        prepareServices,
    });
    await openTab("Venues");
    return app;
}

test("the search narrows the list, which shows distances", async () => {
    await openVenues();
    await screen.findByText("Bar Nachtfalter");

    await typeText("Search venues", "FOEHN");

    expect(await screen.findByText("Café · 1.4 km")).toBeOnTheScreen();
    expect(screen.queryByText("Bar Nachtfalter")).toBeNull();
});

test("without location permission, the map centres on Munich", async () => {
    await openVenues({}, ({ location }) => {
        location.moveTo(52.52, 13.4);
        location.permission = "denied";
    });
    await screen.findByText("Allow location to see what's closest.");

    await pressControl("Show map");

    expect(screen.getByTestId("map-48.1374,11.5755")).toBeOnTheScreen();
});

test("the safe word shows only between a tap and leaving the app", async () => {
    const { setForeground } = await openVenues();
    await pressControl(/^Café Föhnwind/);
    await screen.findByText("Tap to show");
    expect(screen.queryByText(safeWord)).toBeNull();

    await pressControl(/Safe word at this venue/);
    await screen.findByText(safeWord);
    setForeground(false);

    expect(screen.queryByText(safeWord)).toBeNull();
});

test("a listed venue opens without a connection", async () => {
    const { setOnline } = await openVenues();
    await screen.findByText("Café Föhnwind");
    setOnline(false);

    await pressControl(/^Café Föhnwind/);

    expect(await screen.findByText("Opening hours")).toBeOnTheScreen();
});

test("a scan without a meetup leads to the planner", async () => {
    const { lena, getVenueCode } = await createMeetupFixture(server);
    const app = await launchApp({ user: lena });
    await openTab("Venues");
    await pressControl(/^Café Lindenblatt/);
    await pressControl("Check in");
    await showCodeToCamera(app, (await getVenueCode()).payload);
    await screen.findByText(/^You have no meetup planned/);

    await pressControl("Plan meetup here");

    expect(await screen.findByText("Who are you meeting?")).toBeOnTheScreen();
});

test("the tab is locked after the trial", async () => {
    await openVenues({ state: "expiredTrial" });

    expect(
        await screen.findByRole("button", { name: "Verify ID" }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Search venues")).toBeNull();
});
