import { getErrorCode } from "@/api/errors";
import { network } from "@/tests/support/network";
import { streamReply } from "./streamReply";

const textEvent = 'data: {"type":"text","text":"Grüß dich"}\n\n';

let requestSignal;

/** Answers the request with `body`, one byte at a time, and returns the received texts and the error code. */
async function receiveReply(body, { shouldClose = true } = {}) {
    network.interceptor = async ({ signal }) => {
        requestSignal = signal;
        return new Response(
            new ReadableStream({
                start(stream) {
                    Buffer.from(body).forEach((byte) =>
                        stream.enqueue(Uint8Array.of(byte)),
                    );
                    signal.addEventListener("abort", () =>
                        stream.error(signal.reason),
                    );
                    if (shouldClose) {
                        stream.close();
                    }
                },
            }),
        );
    };
    const texts = [];
    const errorCode = await streamReply("http://127.0.0.1/reply", "token", {
        request: { messages: [] },
        signal: new AbortController().signal,
        onText: (text) => texts.push(text),
    }).catch(getErrorCode);
    return { texts, errorCode };
}

afterEach(() => jest.useRealTimers());

test("chunks that split a multi-byte character arrive as whole text", async () => {
    expect(await receiveReply(`${textEvent}data: {"type":"done"}\n\n`)).toEqual(
        {
            texts: ["Grüß dich"],
            errorCode: undefined,
        },
    );
});

test("a stream that ends without its final event has failed", async () => {
    expect(await receiveReply(textEvent)).toEqual({
        texts: ["Grüß dich"],
        errorCode: "companion_unavailable",
    });
});

test("a malformed event closes the stream", async () => {
    await receiveReply("data: <html>\n\n", { shouldClose: false });

    expect(requestSignal.aborted).toBe(true);
});

test("a stream that stalls for 15 seconds times out", async () => {
    jest.useFakeTimers();

    const result = receiveReply(textEvent, { shouldClose: false });
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({
        texts: ["Grüß dich"],
        errorCode: "timeout",
    });
});
