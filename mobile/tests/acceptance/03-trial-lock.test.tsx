import { screen } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { network } from "../support/network";

const lockedTitle = "Verify your ID to continue";

test.each(["Discover", "Chats", "Venues"])(
    "after the trial, %s shows the locked screen with Verify ID",
    async (tab) => {
        await launchApp({
            user: await server.createUser({ state: "expiredTrial" }),
        });

        await openTab(tab);

        expect(await screen.findByText(lockedTitle)).toBeOnTheScreen();
        await pressControl("Verify ID");
        expect(
            await screen.findByText("Show that you're you"),
        ).toBeOnTheScreen();
    },
);

test("a trial that ends on the server while the app is open locks the next tab", async () => {
    await launchApp({ user: await server.createUser({ state: "trial" }) });
    await screen.findByText("7 days left to look around");
    await server.advanceClock(7 * 24 * 60 * 60);

    await openTab("Discover");

    expect(await screen.findByText(lockedTitle)).toBeOnTheScreen();
});

test("the trial also ends by the device's clock while it is offline", async () => {
    const user = await server.createUser({ state: "trial" });
    network.isOnline = false;
    const { setForeground } = await launchApp({ user });
    await screen.findByText("7 days left to look around");
    setForeground(false);
    const readTime = Date.now;
    const nowSpy = jest
        .spyOn(Date, "now")
        .mockImplementation(() => readTime() + 7 * 24 * 3_600_000);

    setForeground(true);
    nowSpy.mockRestore();

    await openTab("Discover");
    expect(await screen.findByText(lockedTitle)).toBeOnTheScreen();
});
