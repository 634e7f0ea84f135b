import AsyncStorage from "@react-native-async-storage/async-storage";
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
    storeSession,
    typeText,
} from "../support/app";
import { network } from "../support/network";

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

async function createUserWithFailedIntroduction() {
    await server.post("/dev/gateways", { refusedRecipients: [annaPhone] });
    return createUserWithFriends(server);
}

test("the Safety tab names the friend whose introduction failed", async () => {
    await launchApp({ user: await createUserWithFailedIntroduction() });

    await openTab("Safety");

    expect(
        await screen.findByText("The text to Anna failed"),
    ).toBeOnTheScreen();
});

test("a successful resend clears the failure of an introduction", async () => {
    await openFriends(await createUserWithFailedIntroduction());
    await pressControl("Check the number");
    await server.post("/dev/gateways", { refusedRecipients: [] });

    await pressControl("Send the link again");

    expect(
        await screen.findByRole("button", {
            name: /^Anna,.*Gets alarms by text/s,
        }),
    ).toBeOnTheScreen();
});

test("friends stored without hasIntroductionFailed are loaded", async () => {
    const anna = { id: "1", name: "Anna", phone: annaPhone, status: "sms" };
    await AsyncStorage.setItem(
        "persist:trustedFriends",
        JSON.stringify({
            items: JSON.stringify([anna]),
            _persist: JSON.stringify({ version: 1, rehydrated: true }),
        }),
    );
    await storeSession(await server.createUser());
    network.isOnline = false;

    await openFriends(undefined);

    expect(await screen.findByText(/Gets alarms by text/)).toBeOnTheScreen();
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

test("an expired link asks for a new one", async () => {
    await launchApp({
        user: await server.createUser(),
        prepareServices: ({ links }) =>
            (links.initialUrl = "isara://connect/EXPIRED"),
    });

    await pressControl("Connect my account");

    expect(await screen.findByText("You need a new link")).toBeOnTheScreen();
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
