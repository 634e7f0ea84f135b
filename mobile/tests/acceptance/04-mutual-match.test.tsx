import { screen } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";

test("the second like opens the Connected sheet, and both members have the chat", async () => {
    const anna = await server.createUser({ displayName: "Anna" });
    const ben = await server.createUser({ displayName: "Ben" });
    await anna.put(`/likes/${ben.id}`);
    await launchApp({ user: ben });
    await openTab("Discover");

    await pressControl("Like");

    expect(
        await screen.findByText("You and Anna like each other."),
    ).toBeOnTheScreen();
    await pressControl("Say hello");
    expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
    const [annaChat] = (await anna.get("/chats")).items;
    const [benChat] = (await ben.get("/chats")).items;
    expect(annaChat).toMatchObject({ id: benChat.id, partner: { id: ben.id } });
});
