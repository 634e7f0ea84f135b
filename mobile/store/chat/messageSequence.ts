import type { ChatMessage } from "@/api/generated";

/** Returns the union in sequence order. Known messages keep their identity, and so does `known` if nothing is new. */
export function mergeMessages(
    known: ChatMessage[],
    incoming: ChatMessage[],
): ChatMessage[] {
    const knownSequences = new Set(known.map(({ sequence }) => sequence));
    const added = incoming.filter(
        ({ sequence }) => !knownSequences.has(sequence),
    );
    return added.length === 0
        ? known
        : [...known, ...added].sort((a, b) => a.sequence - b.sequence);
}

/** Returns the last sequence before the first gap. An event that overtakes a missed message does not advance it. */
export function getSyncCursor(messages: ChatMessage[]): number | undefined {
    return messages.find(
        ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1,
    )?.sequence;
}
