import { screen, waitFor } from "@testing-library/react-native";
import { secondsInDay } from "date-fns/constants";
import { launchApp, openTab, pressControl, server } from "../support/app";

test("a member who is unverified on day 2 is not listed in Discover", async () => {
    await server.createUser({ state: "trial", displayName: "Anna" });
    // Farther away, so that Anna would come first if she were listed.
    await server.createUser({
        displayName: "Clara",
        location: { lat: 48.17, lng: 11.5755 },
    });
    const viewer = await server.createUser({ displayName: "Ben" });
    await server.advanceClock(secondsInDay);
    await launchApp({ user: viewer });

    await openTab("Discover");

    expect(await screen.findByText("Clara, 30")).toBeOnTheScreen();
    await pressControl("Pass");
    await waitFor(() =>
        expect(screen.getByText("That's everyone for now")).toBeOnTheScreen(),
    );
});
