import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, server } from "../support/app";
import {
    openCompanion,
    sendToMona,
    setModelBehavior,
} from "../support/companion";

test.each([
    [{ reviewStatus: "pending" }, /We're reviewing your profile/],
    [{ photoStatuses: ["pending"] }, /We're reviewing your profile/],
    [{ reviewStatus: "rejected" }, /Your profile needs a change/],
    [{ photoStatuses: ["rejected"] }, /Your profile needs a change/],
])(
    "the home explains why a profile with %j is not visible",
    async (profile, expectedText) => {
        await launchApp({ user: await server.createUser(profile) });

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);

test("the home greets a member with a visible profile and shows no review note", async () => {
    await launchApp({
        user: await server.createUser({
            displayName: "Lena",
            photoStatuses: ["approved", "pending"],
        }),
    });

    expect(await screen.findByText("Hi, Lena")).toBeOnTheScreen();
    expect(screen.queryByText(/your profile/i)).toBeNull();
});

test("a topic's helpline dials its number", async () => {
    const { services } = await openCompanion("Spiked drink");

    await pressControl(/Giftnotruf München/);

    expect(services.links.openedUrls).toEqual(["tel:08919240"]);
});

test("a follow-up that fails repeats its topic's guidance", async () => {
    await setModelBehavior("unavailable");
    await openCompanion("Romance scams");
    await pressControl(/Want to go through it together/);

    await sendToMona("He wants 200 euros");

    await screen.findByText("Until Mona is back");
    expect(screen.getByText("Send nothing")).toBeOnTheScreen();
});
