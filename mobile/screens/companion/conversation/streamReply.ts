import type { CompanionEvent, CompanionReplyRequest } from "@/api/generated";
import { createParser } from "eventsource-parser";

/** Longer than the server's own stall timeout, so that it fires only when the network is at fault. */
const stallTimeoutMs = 15_000;

/** Has the shape of RTK Query's request errors, which api/errors.ts turns into user text. */
class ReplyError extends Error {
    constructor(
        readonly status: number | "FETCH_ERROR" | "TIMEOUT_ERROR",
        readonly data?: unknown,
    ) {
        super(`companion reply failed with status ${status}`);
    }
}

export interface ReplyOptions {
    request: CompanionReplyRequest;
    /** Closes the stream, which also cancels the server's request to the model. */
    signal: AbortSignal;
    onText: (text: string) => void;
}

/** Resolves only for a complete reply. It uses fetch directly, because RTK Query buffers a response. */
export async function streamReply(
    url: string,
    token: string | null,
    { request, signal, onText }: ReplyOptions,
): Promise<void> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal.addEventListener("abort", abortRequest);
    let stallTimer = setTimeout(abortRequest, stallTimeoutMs);
    try {
        const response = await fetch(url, {
            method: "POST",
            headers: {
                Authorization: `Bearer ${token}`,
                "Content-Type": "application/json",
                Accept: "text/event-stream",
            },
            body: JSON.stringify(request),
            signal: controller.signal,
        });
        if (!response.ok || !response.body) {
            throw new ReplyError(
                response.status,
                await response.json().catch(() => undefined),
            );
        }
        await readEvents(response.body, (text) => {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abortRequest, stallTimeoutMs);
            onText(text);
        });
    } catch (error) {
        const status = controller.signal.aborted
            ? "TIMEOUT_ERROR"
            : "FETCH_ERROR";
        // After a malformed event the stream is still open.
        abortRequest();
        throw error instanceof ReplyError ? error : new ReplyError(status);
    } finally {
        clearTimeout(stallTimer);
        signal.removeEventListener("abort", abortRequest);
    }
}

async function readEvents(
    body: ReadableStream<Uint8Array>,
    onText: (text: string) => void,
): Promise<void> {
    let isComplete = false;
    const parser = createParser({
        onEvent({ data }) {
            const event: CompanionEvent = JSON.parse(data);
            isComplete = event.type === "done";
            if (event.text) {
                onText(event.text);
            }
        },
    });
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (
        let chunk = await reader.read();
        !chunk.done;
        chunk = await reader.read()
    ) {
        parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    if (!isComplete) {
        throw new ReplyError(503, { code: "companion_unavailable" });
    }
}
