import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { pressControl, relaunchApp, server } from "../support/app";
import { createChat } from "../support/chat";
import {
    launchIntoChat,
    listShownTexts,
    submitMessage,
} from "../support/chatScreen";
import { network } from "../support/network";

/** Routes the app's next send through `handleSend`. */
function interceptNextSend(handleSend) {
    network.interceptor = (request, send) => {
        if (!request.url.endsWith("/messages")) {
            return send();
        }
        network.interceptor = undefined;
        return handleSend(send);
    };
}

const refuseSend = async () =>
    Response.json({ code: "invalid_request" }, { status: 400 });

test("a message shows as sending until the server has stored it", async () => {
    const chat = await createChat(server);
    await launchIntoChat(chat.lena);
    let releaseSend;
    const release = new Promise((resolve) => (releaseSend = resolve));
    interceptNextSend((send) => release.then(send));

    await submitMessage("See you there!");
    expect(screen.getByText("Sending…")).toBeOnTheScreen();
    releaseSend();

    expect(await screen.findByText(/^Sent \d\d:\d\d$/)).toBeOnTheScreen();
    expect(listShownTexts()).toEqual(["See you there!"]);
});

test("messages written offline are sent in order after a relaunch", async () => {
    const chat = await createChat(server);
    const app = await launchIntoChat(chat.lena);
    app.setOnline(false);
    for (const text of ["First", "Second", "Third"]) {
        await submitMessage(text);
    }
    await screen.findByText("Not sent yet. We'll keep trying.");
    await waitFor(async () =>
        expect(await AsyncStorage.getItem("persist:chatOutbox")).toContain(
            "Third",
        ),
    );

    (await relaunchApp()).setOnline(true);

    await waitFor(async () =>
        expect(await chat.listStoredTexts()).toEqual([
            "First",
            "Second",
            "Third",
        ]),
    );
});

test("a message whose response was lost is stored and shown once", async () => {
    const chat = await createChat(server);
    const app = await launchIntoChat(chat.lena);
    // Closes the socket and stops the poll, so only the retry can settle the message.
    app.setForeground(false);
    interceptNextSend(async (send) => {
        await send();
        throw new TypeError("Network request failed");
    });

    await submitMessage("Hello");

    await screen.findByText(/^Sent /);
    expect(await chat.listStoredTexts()).toEqual(["Hello"]);
    expect(listShownTexts()).toEqual(["Hello"]);
});

test("a refused message blocks no later one, and can be retried", async () => {
    const chat = await createChat(server);
    await launchIntoChat(chat.lena);
    interceptNextSend(refuseSend);
    await submitMessage("Refused");
    await submitMessage("Later");
    await waitFor(async () =>
        expect(await chat.listStoredTexts()).toEqual(["Later"]),
    );

    await pressControl("Try again");

    await waitFor(async () =>
        expect(await chat.listStoredTexts()).toEqual(["Later", "Refused"]),
    );
});

test("a refused message can be deleted", async () => {
    await launchIntoChat((await createChat(server)).lena);
    interceptNextSend(refuseSend);
    await submitMessage("Refused");

    await pressControl("Delete");

    expect(listShownTexts()).toEqual([]);
});
