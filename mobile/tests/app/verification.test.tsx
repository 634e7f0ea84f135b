import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { decideIdCheck } from "../support/idCheck";

async function openVerification() {
    const { services } = await launchApp({
        user: await server.createUser({ state: "expiredTrial" }),
    });
    await openTab("Venues");
    await pressControl("Verify ID");
    return services.links;
}

async function runCheck(links, startLabel, fields) {
    links.onOpen = (url) => decideIdCheck(url, fields);
    await pressControl(startLabel);
    await pressControl("Agree and continue");
}

test("no check starts without consent", async () => {
    const links = await openVerification();
    await pressControl("Start ID check");

    await pressControl("Not now");

    // A started check would disable the button at once.
    expect(
        screen.getByRole("button", { name: "Start ID check" }),
    ).toBeEnabled();
    expect(links.openedUrls).toEqual([]);
});

test("a passed check unlocks the tabs", async () => {
    await server.post("/dev/venues", { name: "Café Lindenblatt" });
    const links = await openVerification();

    await runCheck(links, "Start ID check", { status: "verified" });

    await screen.findByText("You're verified");
    await pressControl("Done");
    expect(await screen.findByText("Café Lindenblatt")).toBeOnTheScreen();
});

test("a result that arrives later replaces the pending status", async () => {
    const links = await openVerification();
    await runCheck(links, "Start ID check", { status: "pending" });
    await screen.findByText("Waiting for your result");

    await decideIdCheck(links.openedUrls[0], { status: "verified" });

    expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});

test("the provider's return link opens the result on a cold start", async () => {
    await launchApp({
        user: await server.createUser(),
        prepareServices: ({ links }) =>
            (links.initialUrl = "isara://verification?session=1"),
    });

    expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});

test("a check that was closed early can be started again", async () => {
    const links = await openVerification();
    await pressControl("Start ID check");
    await pressControl("Agree and continue");
    await waitFor(() => expect(links.openedUrls).toHaveLength(1));

    await runCheck(links, /Start again/, { status: "verified" });

    expect(await screen.findByText("You're verified")).toBeOnTheScreen();
    expect(links.openedUrls).toHaveLength(2);
});

test("a browser that fails to open is named as the cause", async () => {
    const links = await openVerification();
    links.onOpen = () => Promise.reject(new Error("no browser"));
    await pressControl("Start ID check");

    await pressControl("Agree and continue");

    expect(await screen.findByText(/needs a web browser/)).toBeOnTheScreen();
});

test("a failed check can be repeated", async () => {
    const links = await openVerification();
    await runCheck(links, "Start ID check", { status: "failed" });
    await screen.findByText("We couldn't verify you");

    await runCheck(links, "Try again", { status: "verified" });

    expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});

test("a document under 18 closes the account", async () => {
    const links = await openVerification();

    await runCheck(links, "Start ID check", {
        status: "verified",
        dateOfBirth: `${new Date().getFullYear() - 16}-01-01`,
    });

    expect(
        await screen.findByText("Isara is for adults only"),
    ).toBeOnTheScreen();
});
