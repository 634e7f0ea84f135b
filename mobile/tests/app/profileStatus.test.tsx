import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { network } from "../support/network";
import { launchIntoProfile, listPhotoIds } from "../support/profileScreen";

const locationPrompt = "Others can find you once Discover knows your area.";
const reviewNotice = /reviewing your profile/;

test("the home asks a member without a location for one, until Discover has it", async () => {
    await launchApp({ user: await server.createUser({ hasNoLocation: true }) });
    await screen.findByText(locationPrompt);

    await pressControl("Set area");
    await screen.findByText("That's everyone for now");
    await openTab("Companion");

    await screen.findByText("Quick topics");
    expect(screen.queryByText(locationPrompt)).toBeNull();
});

test("a profile without a location is not shown as live", async () => {
    await launchIntoProfile(await server.createUser({ hasNoLocation: true }));

    expect(await screen.findByText("One step left")).toBeOnTheScreen();
});

test("the home asks for a change, not for a wait, when no photo is left", async () => {
    const user = await server.createUser();
    const [photoId] = await listPhotoIds(user);
    await user.delete(`/photos/${photoId}`);

    await launchApp({ user });

    expect(
        await screen.findByText(/Your profile needs a change/),
    ).toBeOnTheScreen();
});

test("an approval removes Discover's note that the member is not visible", async () => {
    const user = await server.createUser({ photoStatuses: ["pending"] });
    const moderator = await server.createUser({ state: "moderator" });
    const [photoId] = await listPhotoIds(user);
    await launchApp({ user });
    await openTab("Discover");
    const queryNote = () => screen.queryByText("You're not visible.");
    await waitFor(() => expect(queryNote()).toBeOnTheScreen());

    await moderator.post(`/moderation/photos/${photoId}/approve`);

    await waitFor(() => expect(queryNote()).not.toBeOnTheScreen());
});

test("an approval while the socket is closed shows once it reopens", async () => {
    const user = await server.createUser({ photoStatuses: ["pending"] });
    const moderator = await server.createUser({ state: "moderator" });
    const [photoId] = await listPhotoIds(user);
    network.acceptsSockets = false;
    await launchApp({ user });
    await screen.findByText(reviewNotice);
    await moderator.post(`/moderation/photos/${photoId}/approve`);

    network.acceptsSockets = true;

    await waitFor(() =>
        expect(screen.queryByText(reviewNotice)).not.toBeOnTheScreen(),
    );
});
