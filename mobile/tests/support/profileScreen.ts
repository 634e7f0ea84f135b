import { screen } from "@testing-library/react-native";
import { launchApp } from "./app";

/** Launches the app as `user` from a review notification, which opens her profile. */
export async function launchIntoProfile(user?) {
    const app = await launchApp({
        user,
        prepareServices: ({ push }) => {
            push.launchTap = {
                id: "review",
                data: { type: "review", resourceId: crypto.randomUUID() },
            };
        },
    });
    await screen.findByLabelText("First name");
    return app;
}

export const findPhoto = (label) =>
    screen.findByRole("button", { name: label });

export const listPhotoIds = async (user) =>
    (await user.get("/me/profile")).photos.map(({ id }) => id);
