import { screen } from "@testing-library/react-native";
import {
    annaPhone,
    createUserWithFriends,
    waitForIntroductionToken,
} from "../support/alarm";
import {
    launchApp,
    openTab,
    pressControl,
    server,
    typeText,
} from "../support/app";

async function openFriends(user, prepareServices?) {
    const app = await launchApp({ user, prepareServices });
    await openTab("Safety");
    await pressControl(/^Trusted friends/);
    return app;
}

test("a contact found by search becomes a trusted friend", async () => {
    await openFriends(await server.createUser());

    await pressControl("Choose from contacts");
    await typeText("Search contacts", "ayse");
    await pressControl(/^Ayşe Müller/);
    await pressControl("Add friend");

    expect(
        await screen.findByRole("button", {
            name: /^Ayşe Müller, \+491601234564/,
        }),
    ).toBeOnTheScreen();
});

test("a typed number in a national spelling becomes a trusted friend", async () => {
    await openFriends(await server.createUser());

    await pressControl("Type a number");
    await typeText("Name", "Anna");
    await typeText("Mobile number", "0151 / 234 567 81");
    await pressControl("Add friend");

    expect(
        await screen.findByRole("button", { name: /^Anna, \+4915123456781/ }),
    ).toBeOnTheScreen();
});

test("a refused number is explained, and the input stays", async () => {
    await openFriends(await server.createUser());

    await pressControl("Type a number");
    await typeText("Name", "Oma");
    await typeText("Mobile number", "089 1234567");
    await pressControl("Add friend");

    expect(await screen.findByText(/can't receive texts/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue(
        "089 1234567",
    );
});

test("the contact list loads after access is granted in the settings app", async () => {
    const { services, setForeground } = await openFriends(
        await server.createUser(),
        ({ contacts }) => (contacts.permission = "blocked"),
    );
    await pressControl("Choose from contacts");
    await pressControl("Open settings");

    setForeground(false);
    services.contacts.permission = "granted";
    setForeground(true);

    expect(await screen.findByText("Anna Berger")).toBeOnTheScreen();
});

test("a removed friend leaves the list", async () => {
    await openFriends(await createUserWithFriends(server));

    await pressControl(/^Anna/);
    await pressControl("Remove from my list");

    expect(await screen.findByText("1 of 5")).toBeOnTheScreen();
});

test("the deep link that launches the app requests a connection", async () => {
    await createUserWithFriends(server);
    const token = await waitForIntroductionToken(server, annaPhone);
    await launchApp({
        user: await server.createUser(),
        prepareServices: ({ links }) =>
            (links.initialUrl = `isara://connect/${token}`),
    });

    await pressControl("Connect my account");

    expect(
        await screen.findByText(/^Lena still has to confirm/),
    ).toBeOnTheScreen();
});

test("the owner confirms the account that used the link", async () => {
    const lena = await createUserWithFriends(server);
    const anna = await server.createUser({ displayName: "Anni" });
    await anna.post("/friend-connections", {
        token: await waitForIntroductionToken(server, annaPhone),
    });
    await openFriends(lena);

    await screen.findByText(/The account “Anni”/);
    await pressControl("Yes, connect");

    expect(await screen.findByText(/Gets alarms in the app/)).toBeOnTheScreen();
});
