import { screen, waitFor } from "@testing-library/react-native";
import { pressControl, server, typeText } from "../support/app";
import { network } from "../support/network";
import {
    findPhoto,
    launchIntoProfile,
    listPhotoIds,
} from "../support/profileScreen";

/** Resolves when the next upload starts. That request ends only by an abort. */
function stallNextUpload() {
    return new Promise((resolve) => {
        network.interceptor = (request, send) => {
            if (!request.url.endsWith("/photos")) {
                return send();
            }
            network.interceptor = undefined;
            resolve();
            return new Promise((_resolve, reject) =>
                request.signal.addEventListener("abort", reject),
            );
        };
    });
}

test("an edit is saved only after the warning that it returns to review", async () => {
    const user = await server.createUser();
    await launchIntoProfile(user);
    await typeText("Bio", "New text");
    await pressControl("Save changes");
    await screen.findByText("Send for review?");
    expect(await user.get("/me/profile")).toMatchObject({ bio: "" });

    await pressControl("Save and send for review");

    expect(
        await screen.findByText("Your profile is in review"),
    ).toBeOnTheScreen();
    expect(await user.get("/me/profile")).toMatchObject({ bio: "New text" });
});

test("leaving with typed text asks first, and keeps it on request", async () => {
    await launchIntoProfile(await server.createUser());
    await typeText("Bio", "New text");

    await pressControl("Back");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Bio")).toHaveDisplayValue("New text");
});

test("a refresh from the server keeps the text being typed", async () => {
    await launchIntoProfile(await server.createUser());
    await typeText("Bio", "New text");

    await pressControl(/^Hidden/, "radio");
    await screen.findByText("Your profile is hidden");

    expect(screen.getByLabelText("Bio")).toHaveDisplayValue("New text");
});

test("changes made offline survive a restart and are then sent", async () => {
    const user = await server.createUser({ reviewStatus: "pending" });
    const [firstPhotoId] = await listPhotoIds(user);
    const { setOnline } = await launchIntoProfile(user);
    setOnline(false);
    await typeText("Bio", "Written offline");
    await pressControl("Save changes");
    await pressControl("Add photo");
    await pressControl("Photo 2 of 2, Waiting");
    await pressControl("Make main photo");
    await findPhoto("Photo 1 of 2, Waiting");
    screen.unmount();

    network.isOnline = true;
    await launchIntoProfile();

    await waitFor(async () =>
        expect(await listPhotoIds(user)).toEqual([
            expect.any(String),
            firstPhotoId,
        ]),
    );
    expect(await user.get("/me/profile")).toMatchObject({
        bio: "Written offline",
    });
});

test("an upload whose response was lost is stored once", async () => {
    const user = await server.createUser();
    const { services, setForeground } = await launchIntoProfile(user);
    network.interceptor = async (request, send) => {
        const response = await send();
        if (request.url.endsWith("/photos")) {
            network.interceptor = undefined;
            throw new TypeError("Network request failed");
        }
        return response;
    };
    await pressControl("Add photo");
    await screen.findByText(/Your changes are saved on this phone/);

    setForeground(false);
    setForeground(true);

    await waitFor(() =>
        expect(services.photos.deletedFileNames).toHaveLength(1),
    );
    expect(await listPhotoIds(user)).toHaveLength(2);
});

test("hiding the profile overtakes a stalled upload, which is then sent", async () => {
    const user = await server.createUser();
    await launchIntoProfile(user);
    const stalledUpload = stallNextUpload();
    await pressControl("Add photo");
    await stalledUpload;

    await pressControl(/^Hidden/, "radio");

    await screen.findByText("Your profile is hidden");
    expect(await findPhoto("Photo 2 of 2, In review")).toBeOnTheScreen();
});

test("a refused upload shows its cause on the photo", async () => {
    const { services } = await launchIntoProfile(await server.createUser());
    services.photos.fileContent = "not an image";

    await pressControl("Add photo");

    expect(await findPhoto("Photo 2 of 2, Failed")).toBeOnTheScreen();
    expect(
        screen.getByText("Photo 2: This file isn't a JPEG or PNG photo."),
    ).toBeOnTheScreen();
});

test("removing the only approved photo warns before it deletes", async () => {
    const user = await server.createUser();
    await launchIntoProfile(user);
    await pressControl("Photo 1 of 1, Approved");
    await pressControl("Remove photo");
    await screen.findByText(/your only approved photo/);

    await pressControl("Remove photo");

    expect(
        await screen.findByText("You need an approved photo"),
    ).toBeOnTheScreen();
    expect(await listPhotoIds(user)).toEqual([]);
});

test("a rejection shows the reason and the operator's address", async () => {
    await launchIntoProfile(
        await server.createUser({ reviewStatus: "rejected" }),
    );

    expect(screen.getByText(/^Please remove phone numbers/)).toBeOnTheScreen();
    expect(screen.getByText(/support@isara.test/)).toBeOnTheScreen();
});

test("a rejected photo cannot become the main photo", async () => {
    await launchIntoProfile(
        await server.createUser({ photoStatuses: ["approved", "rejected"] }),
    );

    await pressControl("Photo 2 of 2, Rejected");

    await screen.findByRole("button", { name: "Remove photo" });
    expect(screen.queryByText("Make main photo")).toBeNull();
});
