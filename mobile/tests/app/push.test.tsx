import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { createChat } from "../support/chat";
import { network } from "../support/network";

let tokenRequestMethods;

beforeEach(() => {
    tokenRequestMethods = [];
    network.interceptor = async (request, send) => {
        const response = await send();
        if (request.url.endsWith("/me/push-token")) {
            tokenRequestMethods.push(request.method);
        }
        return response;
    };
});

const waitForTokenRequests = (expectedMethods) =>
    waitFor(() => expect(tokenRequestMethods).toEqual(expectedMethods));

/** Sends Lena a message, and returns the push that the server hands to the transport for `token`. */
async function causePush(chat, token) {
    await chat.sendMessage(chat.jonas, "Coffee first?");
    await server.advanceClock(5);
    return waitFor(async () => {
        const pushes = await server.listMessagesTo(token);
        expect(pushes).toHaveLength(1);
        return pushes[0];
    });
}

test("tapping a message push opens its chat", async () => {
    const chat = await createChat(server);
    const { push } = (await launchApp({ user: chat.lena })).services;
    await waitForTokenRequests(["PUT"]);
    const { data } = await causePush(chat, push.device.token);

    act(() => push.taps.emit({ id: "remote", data }));

    expect(
        await screen.findByLabelText(/^Jonas, .*: Coffee first\?$/),
    ).toBeOnTheScreen();
});

test("the tap that launches the app opens its chat", async () => {
    const { lena, chatId } = await createChat(server);

    await launchApp({
        user: lena,
        prepareServices({ push }) {
            push.launchTap = {
                id: "remote",
                data: { type: "match", resourceId: chatId },
            };
        },
    });

    expect(
        await screen.findByText("You and Jonas are connected"),
    ).toBeOnTheScreen();
});

test("a tap while signed out stays on the welcome screen", async () => {
    const { push } = (await launchApp()).services;
    const logError = jest.spyOn(console, "error");

    act(() =>
        push.taps.emit({
            id: "remote",
            data: { type: "message", resourceId: crypto.randomUUID() },
        }),
    );

    expect(screen.getByText("isara")).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
    logError.mockRestore();
});

test("a rotated token receives the next push", async () => {
    const chat = await createChat(server);
    const { push } = (await launchApp({ user: chat.lena })).services;
    await waitForTokenRequests(["PUT"]);

    push.rotateToken("rotated");

    await waitForTokenRequests(["PUT", "PUT"]);
    expect((await causePush(chat, "rotated")).data.resourceId).toBe(
        chat.chatId,
    );
});

test("the permission is requested from the chat list, not at launch", async () => {
    const chat = await createChat(server);
    await launchApp({
        user: chat.lena,
        prepareServices: ({ push }) => (push.permission = "denied"),
    });
    await waitForTokenRequests(["DELETE"]);
    await openTab("Chats");

    await pressControl("Turn on");

    await waitForTokenRequests(["DELETE", "PUT"]);
    expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull();
});

test("withdrawing the permission in the system's settings deletes the token", async () => {
    const app = await launchApp({ user: await server.createUser() });
    await waitForTokenRequests(["PUT"]);
    app.setForeground(false);
    app.services.push.permission = "blocked";

    app.setForeground(true);

    await waitForTokenRequests(["PUT", "DELETE"]);
});
