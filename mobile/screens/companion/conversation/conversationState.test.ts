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
