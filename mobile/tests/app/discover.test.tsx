import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
    fireGestureHandler,
    getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
    launchApp,
    openTab,
    pressControl,
    server,
    waitForOpenSocket,
} from "../support/app";
import { network } from "../support/network";

const offsetNorth = (distanceKm) => ({
    lat: 48.1374 + distanceKm / 111.2,
    lng: 11.5755,
});
const createMemberAt = (displayName, distanceKm) =>
    server.createUser({ displayName, location: offsetNorth(distanceKm) });
const findEmptyState = () => screen.findByText("That's everyone for now");

const listImageUrls = () =>
    screen.UNSAFE_getAllByType(RemoteImage).map(({ props }) => props.url);

async function openDiscover(options = {}, prepareServices?) {
    const user = await server.createUser({ displayName: "Lena", ...options });
    const app = await launchApp({ user, prepareServices });
    await openTab("Discover");
    return { user, ...app };
}

test("undo brings the passed member back", async () => {
    await createMemberAt("Jonas", 3);
    const { user } = await openDiscover();
    await pressControl("Pass");
    await findEmptyState();

    await pressControl("Undo last pass");

    expect(await screen.findByText("Jonas, 30")).toBeOnTheScreen();
    expect((await user.get("/discover")).items).toHaveLength(1);
});

test("a like that fails brings the card back and says so", async () => {
    await createMemberAt("Jonas", 3);
    const { setOnline } = await openDiscover();
    await screen.findByText("Jonas, 30");
    setOnline(false);

    await pressControl("Like");

    await screen.findByText(/Your like wasn't sent/);
    expect(screen.getByText("Jonas, 30")).toBeOnTheScreen();
});

test("a swipe to the right likes the member", async () => {
    const jonas = await createMemberAt("Jonas", 3);
    const { user } = await openDiscover();
    await screen.findByText("Jonas, 30");
    await jonas.put(`/likes/${user.id}`);

    act(() =>
        fireGestureHandler(getByGestureTestId("card-swipe"), [
            { translationX: 0 },
            { translationX: 160 },
        ]),
    );

    expect(await screen.findByText("You're connected")).toBeOnTheScreen();
});

test("a refresh that finds a nearer member keeps the shown card", async () => {
    await createMemberAt("Jonas", 6);
    const { setForeground } = await openDiscover();
    await screen.findByText("Jonas, 30");
    await createMemberAt("Kim", 0);
    const initialUrls = listImageUrls();

    // Repeated, because a refresh joins a request that is already running. Kim's photo then waits behind the card.
    await waitFor(
        () => {
            setForeground(false);
            setForeground(true);
            expect(listImageUrls().length).toBeGreaterThan(initialUrls.length);
        },
        { interval: 500 },
    );

    expect(screen.getByText("Jonas, 30")).toBeOnTheScreen();
    await pressControl("Pass");
    expect(await screen.findByText("Kim, 30")).toBeOnTheScreen();
});

test("the first liker sees the Connected sheet once she leaves the Safety tab", async () => {
    const jonas = await createMemberAt("Jonas", 3);
    const { user } = await openDiscover();
    await screen.findByText("Jonas, 30");
    await user.put(`/likes/${jonas.id}`);
    await openTab("Chats");
    await openTab("Safety");
    await waitForOpenSocket();
    const requestedUrls = [];
    network.interceptor = (request, send) => {
        requestedUrls.push(request.url);
        return send();
    };

    const { connectionId } = await jonas.put(`/likes/${user.id}`);
    // The reloaded chat list shows that the event has arrived. The sheet would have requested the chat by then.
    await screen.findByLabelText("Jonas, new connection", {
        includeHiddenElements: true,
    });
    expect(requestedUrls).not.toContainEqual(
        expect.stringContaining(connectionId),
    );
    await openTab("Discover");

    expect(
        await screen.findByText("You and Jonas like each other."),
    ).toBeOnTheScreen();
});

test("a trial member's Like leads to the ID check and stores nothing", async () => {
    await createMemberAt("Jonas", 3);
    const { user } = await openDiscover({ state: "trial" });
    await screen.findByText("Age 30");

    await pressControl("Verify ID to like");

    await waitFor(() =>
        expect(screen.queryByText("Age 30")).not.toBeOnTheScreen(),
    );
    expect((await user.get("/discover")).items).toHaveLength(1);
});

test("a first visit stores the phone's position", async () => {
    await createMemberAt("Jonas", 3);

    await openDiscover({ hasNoLocation: true });

    expect(await screen.findByText("Under 5 km")).toBeOnTheScreen();
});

test("without location permission, a chosen city is the origin", async () => {
    await server.createUser({
        displayName: "Jonas",
        location: { lat: 48.37, lng: 10.9 },
    });
    await openDiscover({}, ({ location }) => (location.permission = "blocked"));

    await pressControl("Augsburg", "radio");

    expect(await screen.findByText("Jonas, 30")).toBeOnTheScreen();
});

test("a larger distance finds a member who was too far away", async () => {
    await createMemberAt("Jonas", 10.9);
    await openDiscover();
    await pressControl("Look further away");

    await pressControl("Maximum distance: increase");
    await pressControl("Maximum distance: increase");
    await pressControl("Show people");

    expect(await screen.findByText("Under 25 km")).toBeOnTheScreen();
});

async function saveFirstFilter() {
    await pressControl("Filters");
    await pressControl("Men", "checkbox");
    await pressControl("Save");
    await screen.findByText("May Isara store your filters?");
}

test("declining the consent keeps the filters on screen and stores nothing", async () => {
    const { user } = await openDiscover();
    await saveFirstFilter();

    await pressControl("Cancel");

    expect(screen.getByRole("checkbox", { name: "Men" })).toBeChecked();
    expect((await user.get("/discover/settings")).preferences).toBeUndefined();
});

test("filters are saved after consent", async () => {
    const { user } = await openDiscover();
    await saveFirstFilter();

    await pressControl("Agree and save");

    await screen.findByRole("button", { name: "Change filters" });
    expect((await user.get("/discover/settings")).preferences).toEqual({
        shownGenders: ["man"],
        minAge: 18,
        maxAge: 80,
    });
});

test("changing stored filters asks for no second consent", async () => {
    const { user } = await openDiscover();
    await saveFirstFilter();
    await pressControl("Agree and save");
    await pressControl("Change filters");
    await pressControl("Women", "checkbox");

    await pressControl("Save");

    await screen.findByRole("button", { name: "Change filters" });
    const { preferences } = await user.get("/discover/settings");
    expect(preferences.shownGenders).toContain("woman");
});

test("blocking from the full profile returns to the next card", async () => {
    await createMemberAt("Jonas", 3);
    await createMemberAt("Kim", 6);
    await openDiscover();
    await pressControl(/Jonas, 30.*Open profile/);
    await screen.findByRole("button", { name: "Back" });

    await pressControl("Block");

    expect(await screen.findByText("Kim, 30")).toBeOnTheScreen();
});

test("a member whose profile has become unavailable leaves the deck", async () => {
    const jonas = await createMemberAt("Jonas", 3);
    await createMemberAt("Kim", 6);
    await openDiscover();
    // Hiding him before the tap would race with the refresh that follows the position.
    network.interceptor = async (request, send) => {
        if (request.url.endsWith(`/members/${jonas.id}`)) {
            await jonas.put("/me/profile/visibility", { visibility: "hidden" });
        }
        return send();
    };

    await pressControl(/Jonas, 30.*Open profile/);
    await pressControl("Go back");

    expect(await screen.findByText("Kim, 30")).toBeOnTheScreen();
});
