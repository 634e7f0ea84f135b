export const annaPhone = "+4915123456781";
export const denizPhone = "+4915123456782";

/** Returns the member Lena, whose trusted friends Anna and Deniz are reached by SMS. */
export async function createUserWithFriends(server, options = {}) {
    const user = await server.createUser({ displayName: "Lena", ...options });
    await user.post("/trusted-friends", { name: "Anna", phone: annaPhone });
    await user.post("/trusted-friends", { name: "Deniz", phone: denizPhone });
    return user;
}

async function listLinks(server, phone, pattern) {
    const messages = await server.listMessagesTo(phone);
    return messages.flatMap(({ text }) => pattern.exec(text)?.[0] ?? []);
}

export const listAlertLinks = (server, phone) =>
    listLinks(server, phone, /http\S+\/a\/\w+/);

/** Polls the outbox, because a background worker may be in the middle of the delivery. The test's timeout bounds it. */
async function waitForLink(server, phone, pattern) {
    let links = [];
    while (links.length === 0) {
        await server.advanceClock(0);
        links = await listLinks(server, phone, pattern);
    }
    return links.at(-1);
}

export const waitForAlertLink = (server, phone) =>
    waitForLink(server, phone, /http\S+\/a\/\w+/);

export const waitForIntroductionLink = (server, phone) =>
    waitForLink(server, phone, /http\S+\/f\/\w+/);

export async function waitForIntroductionToken(server, phone) {
    return (await waitForIntroductionLink(server, phone)).split("/").at(-1);
}

/** Makes `member` the connected account of the owner's friend Anna. */
export async function connectAnna(server, owner, member) {
    const token = await waitForIntroductionToken(server, annaPhone);
    await member.post("/friend-connections", { token });
    const [anna] = await owner.get("/trusted-friends");
    await owner.put(`/trusted-friends/${anna.id}/connection`, {
        isConfirmed: true,
    });
}

/** Sends an alarm from Marienplatz without the app. */
export function postAlarm(user, overrides = {}) {
    return user.post("/alarms", {
        id: crypto.randomUUID(),
        location: { lat: 48.1374, lng: 11.5755, accuracyMeters: 25 },
        ...overrides,
    });
}

/** Requests a page as the friend's browser does, and returns its HTML. A POST acknowledges an alert or opts out. */
export async function requestPage(url, method = "GET") {
    const sendRequest = globalThis.nodeNetworkGlobals?.fetch ?? fetch;
    const response = await sendRequest(url, {
        method,
        headers: { "Accept-Language": "en" },
    });
    return response.text();
}
