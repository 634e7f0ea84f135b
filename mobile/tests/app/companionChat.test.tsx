import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { pressControl, server, typeText } from "../support/app";
import {
    openCompanion,
    sendToMona,
    setModelBehavior,
    womensHelpline,
} from "../support/companion";

const question = "I'm nervous about Friday";
const fullReply = /^A few nerves .* Where are you thinking of meeting\?$/;
const openChat = () => openCompanion("Write to Mona");

async function listTimelineTypes(user) {
    return (await user.get("/timeline")).items.map(({ type }) => type);
}

test("leaving a chat adds one timeline entry and stores no text on the device", async () => {
    const { user } = await openChat();
    await sendToMona(question);
    await screen.findByText(fullReply);

    await pressControl("Back");

    await waitFor(async () =>
        expect(await listTimelineTypes(user)).toEqual(["companion"]),
    );
    const storedEntries = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys(),
    );
    expect(JSON.stringify(storedEntries)).not.toMatch(/nervous|nerves/);
});

test("a failure mid-reply keeps the partial text and shows guidance and helplines", async () => {
    await setModelBehavior("failMidReply");
    await openChat();

    await sendToMona(question);

    expect(
        await screen.findByText("Mona's reply broke off."),
    ).toBeOnTheScreen();
    expect(
        screen.getByText(/^A few nerves are completely normal/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Trust your gut")).toBeOnTheScreen();
    expect(screen.getByText(womensHelpline)).toBeOnTheScreen();
});

test("a retry answers the kept message and removes the guidance", async () => {
    await setModelBehavior("unavailable");
    await openChat();
    await sendToMona(question);
    await screen.findByText("Mona can't answer right now.");
    await setModelBehavior("reply");

    await pressControl("Try again");

    expect(await screen.findByText(fullReply)).toBeOnTheScreen();
    expect(screen.queryByText("Trust your gut")).toBeNull();
});

test("a chat continues after the server has ended its idle session", async () => {
    await openChat();
    await sendToMona(question);
    await screen.findByText(fullReply);
    await server.advanceClock(3600);

    await sendToMona("How do I leave?");

    expect(await screen.findByText(/way home together\?$/)).toBeOnTheScreen();
});

test("the emergency card appears before any reply and calls the crisis line", async () => {
    await setModelBehavior("stall");
    const { services } = await openChat();

    await sendToMona("I don't want to live anymore");
    await pressControl(/Krisendienste Bayern/);

    expect(services.links.openedUrls).toEqual(["tel:08006553000"]);
    expect(screen.getByText("Mona is thinking")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call 112" })).toBeOnTheScreen();
});

test("offline, a detected emergency brings its card and its guidance", async () => {
    const { setOnline } = await openChat();
    setOnline(false);

    await sendToMona("ich glaub mir hat jemand KO TROPFEN gegeben");

    expect(
        await screen.findByText("Could your drink be spiked?"),
    ).toBeOnTheScreen();
    expect(await screen.findByText("Get tested quickly")).toBeOnTheScreen();
});

test("112 can be called when nothing was detected", async () => {
    const { services } = await openChat();

    await pressControl("Call 112");

    expect(services.links.openedUrls).toEqual(["tel:112"]);
});

test("a message over the limit stays in the field, with the limit named", async () => {
    await openChat();

    await typeText("Message to Mona", "a".repeat(2001));

    expect(
        screen.getByText("That's 2001 characters. Please keep it to 2000."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
