import { api } from "@/api/generated";
import { useEffect, useEffectEvent } from "react";
import type { CardQuery } from "./CardList";
import type { QueueName } from "./QueueTabs";

/**
 * Refetches a queue when a new count shows that it has become empty or non-empty.
 * Other changes of the count leave it alone, because a refetch could move a card under the moderator's finger.
 */
export function useQueueSync(
    queueName: QueueName,
    query: CardQuery<{ id: string }>,
    decidedIds: readonly string[] = [],
): void {
    const { data: counts, fulfilledTimeStamp } =
        api.endpoints.getQueueCounts.useQueryState();
    const refetchIfOutdated = useEffectEvent(() => {
        if (!counts || !query.data) {
            return;
        }
        const hasItems = query.data.pages.some(({ items }) =>
            items.some(({ id }) => !decidedIds.includes(id)),
        );
        if (hasItems !== counts[queueName] > 0) {
            query.refetch();
        }
    });
    useEffect(() => refetchIfOutdated(), [fulfilledTimeStamp]);
}
