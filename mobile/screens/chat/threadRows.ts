import type { ChatMessage } from "@/api/generated";
import type { OutboxMessage } from "@/store/chat/outboxSlice";
import { isSameDay } from "date-fns/isSameDay";

/** A pause of this length within one day gets a separator with the time. */
const minPauseMs = 60 * 60 * 1000;

export type DeliveryStatus = OutboxMessage["status"] | "sent";

/** Rows hold only primitives, so a memoized row re-renders only when its own content changes. */
export type ThreadRow = { key: string } & (
    | { kind: "separator"; time: number; isNewDay: boolean }
    | {
          kind: "message";
          text: string;
          time: number;
          isOwn: boolean;
          isUnsent: boolean;
      }
    | {
          kind: "delivery";
          messageId: string;
          time: number;
          status: DeliveryStatus;
      }
    | { kind: "meetups" }
);

/** A stored or unsent message. The partner's messages have no status. */
interface Entry {
    id: string;
    text: string;
    time: number;
    status?: DeliveryStatus;
}

interface ThreadContent {
    messages: ChatMessage[];
    outbox: OutboxMessage[];
    partnerId: string;
    /** The meetup cards follow the message with this sequence. */
    meetupsSequence: number;
}

/** The status is a row of its own, so a new message changes no earlier message row. */
function buildEntryRows(
    { id, text, time, status }: Entry,
    index: number,
    entries: Entry[],
): ThreadRow[] {
    const rows: ThreadRow[] = [];
    const previousTime = entries[index - 1]?.time ?? 0;
    const isNewDay = !isSameDay(time, previousTime);
    if (isNewDay || time - previousTime >= minPauseMs) {
        rows.push({
            key: `separator:${id}`,
            kind: "separator",
            time,
            isNewDay,
        });
    }
    const isUnsent = status === "waiting" || status === "refused";
    rows.push({
        key: id,
        kind: "message",
        text,
        time,
        isOwn: status !== undefined,
        isUnsent,
    });
    if (status && (status === "refused" || index === entries.length - 1)) {
        rows.push({
            key: `delivery:${id}`,
            kind: "delivery",
            messageId: id,
            time,
            status,
        });
    }
    return rows;
}

/** Returns the rows in reading order. */
export function buildThreadRows({
    messages,
    outbox,
    partnerId,
    meetupsSequence,
}: ThreadContent): ThreadRow[] {
    const entries: Entry[] = [
        ...messages.map(({ id, text, sentAt, senderId }): Entry => ({
            id,
            text,
            time: Date.parse(sentAt),
            status: senderId === partnerId ? undefined : "sent",
        })),
        ...outbox.map(({ id, text, queuedAt, status }) => ({
            id,
            text,
            time: queuedAt,
            status,
        })),
    ];
    const rowGroups = entries.map(buildEntryRows);
    const meetupsIndex =
        messages.findLastIndex(({ sequence }) => sequence <= meetupsSequence) +
        1;
    rowGroups.splice(meetupsIndex, 0, [{ key: "meetups", kind: "meetups" }]);
    return rowGroups.flat();
}
