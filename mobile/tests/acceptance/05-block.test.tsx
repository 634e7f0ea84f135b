import { screen } from "@testing-library/react-native";
import { pressControl, server } from "../support/app";
import { createChat } from "../support/chat";
import { launchIntoChat } from "../support/chatScreen";

test("one tap on Block removes each member from the other's list and closes the chat", async () => {
    const { lena, jonas, sendMessage } = await createChat(server);
    await launchIntoChat(lena);

    await pressControl("Block");

    await screen.findByText("Jonas is blocked and won't be told.");
    await pressControl("Back to chats");
    await screen.findByText("No connections yet");
    expect((await jonas.get("/chats")).items).toEqual([]);
    await expect(sendMessage(jonas, "Hello?")).rejects.toThrow("404");
});

test("the blocked member's open chat closes", async () => {
    const { lena, jonas } = await createChat(server);
    await launchIntoChat(lena);

    await jonas.put(`/blocks/${lena.id}`);

    await screen.findByText("This chat has ended");
    expect(screen.queryByLabelText("Message")).toBeNull();
});
