import { reduceConversation } from "./conversationState";

const sendMessages = (texts) =>
    texts
        .map((text) => ({ type: "messageSent", text }))
        .reduce(reduceConversation, { messages: [], requestCount: 0 });

test("a request carries the 20 most recent messages", () => {
    const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);

    expect(sendMessages(texts).replyRequest.map(({ text }) => text)).toEqual(
        texts.slice(5),
    );
});

test.each(["😀", "語", "\u0001"])(
    "a request of the longest messages of %j stays under 64 KB",
    (character) => {
        const longestText = character.repeat(2000);

        const { replyRequest } = sendMessages(Array(20).fill(longestText));

        expect(replyRequest.at(-1).text).toBe(longestText);
        expect(Buffer.byteLength(JSON.stringify(replyRequest))).toBeLessThan(
            64_000,
        );
    },
);

test("an emergency card outlasts later ordinary messages", () => {
    expect(sendMessages(["He is following me", "ok"]).emergency).toBe("danger");
});

test.each([
    ["I don't want to", "live anymore", "selfHarm"],
    ["Ich glaube, jemand hat mir was", "ins Glas getan", "spiking"],
])("%j followed by %j is %s", (firstText, secondText, expectedKind) => {
    expect(sendMessages([firstText, secondText]).emergency).toBe(expectedKind);
});

test("the next ordinary message does not reopen a closed card", () => {
    const state = [
        { type: "emergencyDismissed" },
        { type: "messageSent", text: "ok" },
    ].reduce(reduceConversation, sendMessages(["He is following me"]));

    expect(state.isEmergencyCardOpen).toBe(false);
});
