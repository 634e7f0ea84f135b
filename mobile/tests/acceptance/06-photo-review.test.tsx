import { pressControl, server } from "../support/app";
import {
    findPhoto,
    launchIntoProfile,
    listPhotoIds,
} from "../support/profileScreen";

test("an uploaded photo is pending, and visible to others once a moderator approves it", async () => {
    const lena = await server.createUser({ displayName: "Lena" });
    const jonas = await server.createUser({ displayName: "Jonas" });
    const moderator = await server.createUser({ state: "moderator" });
    const listVisibleUrls = async () =>
        (await jonas.get(`/members/${lena.id}`)).photoUrls;
    await launchIntoProfile(lena);

    await pressControl("Add photo");

    expect(await findPhoto("Photo 2 of 2, In review")).toBeOnTheScreen();
    expect(await listVisibleUrls()).toHaveLength(1);

    const [, photoId] = await listPhotoIds(lena);
    await moderator.post(`/moderation/photos/${photoId}/approve`);

    expect(await findPhoto("Photo 2 of 2, Approved")).toBeOnTheScreen();
    const [, photoUrl] = await listVisibleUrls();
    expect(
        (await fetch(server.url + photoUrl)).headers.get("Content-Type"),
    ).toBe("image/jpeg");
});
