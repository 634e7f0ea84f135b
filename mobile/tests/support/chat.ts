/** Creates Lena and Jonas, connected, with helpers that use the server directly. */
export async function createChat(server) {
    const lena = await server.createUser({ displayName: "Lena" });
    const jonas = await server.createUser({ displayName: "Jonas" });
    const chatId = await server.createConnection(lena, jonas);
    return {
        lena,
        jonas,
        chatId,
        sendMessage: (sender, text) => sendMessage(sender, chatId, text),
        listStoredTexts: async () =>
            (await jonas.get(`/chats/${chatId}`)).messages.map(
                ({ text }) => text,
            ),
    };
}

export function sendMessage(sender, chatId, text) {
    return sender.post(`/chats/${chatId}/messages`, {
        id: crypto.randomUUID(),
        text,
    });
}
