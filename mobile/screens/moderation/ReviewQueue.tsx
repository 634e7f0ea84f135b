import { useBanMemberMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card, ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { type ReactNode, useState } from "react";
import { BanSheet } from "./BanSheet";
import { ButtonPair } from "./ButtonPair";
import { CardList, type CardQuery } from "./CardList";
import { EmptyQueue } from "./EmptyQueue";
import type { QueueName } from "./QueueTabs";
import {
    formatReason,
    listReasons,
    type Reason,
    type ReasonGroup,
} from "./reasons";
import { useQueueSync } from "./useQueueSync";
import { useReviewDecisions } from "./useReviewDecisions";

interface ReviewQueueProps<Item, Group extends ReasonGroup> {
    queueName: QueueName;
    query: CardQuery<Item>;
    reasonGroup: Group;
    itemHeight: number;
    getMemberName: (item: Item) => string;
    renderContent: (item: Item) => ReactNode;
    approveItem: (id: string) => Promise<{ error?: unknown }>;
    rejectItem: (
        id: string,
        reason: Reason<Group>,
    ) => Promise<{ error?: unknown }>;
}

/** A queue of photos or profiles: one tap approves, and two reject with a reason. */
export function ReviewQueue<
    Item extends { id: string; memberId: string },
    Group extends ReasonGroup,
>({
    queueName,
    query,
    reasonGroup,
    itemHeight,
    getMemberName,
    renderContent,
    approveItem,
    rejectItem,
}: ReviewQueueProps<Item, Group>) {
    const { t } = useTranslation();
    const { decidedIds, isPaused, trackDecision } = useReviewDecisions();
    useQueueSync(queueName, query, decidedIds);
    const [banMember] = useBanMemberMutation();
    const [sheet, setSheet] = useState<{
        kind: "reject" | "ban";
        item: Item;
    }>();
    const closeSheet = () => setSheet(undefined);

    function handleReject(id: string, reason: Reason<Group>) {
        closeSheet();
        void trackDecision(id, rejectItem(id, reason));
    }

    return (
        <>
            <CardList
                query={query}
                hiddenIds={decidedIds}
                itemHeight={itemHeight}
                emptyState={<EmptyQueue />}
                renderItem={(item) => (
                    <Card>
                        {renderContent(item)}
                        <ButtonPair
                            secondary={{
                                label: t("moderation.console.reject"),
                                accessibilityLabel: t(
                                    "moderation.console.rejectItem",
                                    { name: getMemberName(item) },
                                ),
                                variant: "secondary",
                                onPress: () =>
                                    setSheet({ kind: "reject", item }),
                            }}
                            primary={{
                                label: t("moderation.console.approve"),
                                accessibilityLabel: t(
                                    "moderation.console.approveItem",
                                    { name: getMemberName(item) },
                                ),
                                isDisabled: isPaused,
                                onPress: () =>
                                    void trackDecision(
                                        item.id,
                                        approveItem(item.id),
                                    ),
                            }}
                        />
                    </Card>
                )}
            />
            {sheet?.kind === "reject" && (
                <Sheet
                    title={t("moderation.console.rejectTitle")}
                    onClose={closeSheet}
                >
                    <Text color="textMuted">
                        {t("moderation.console.reasonHint")}
                    </Text>
                    <ListCard>
                        {listReasons(reasonGroup).map((reason) => (
                            <ListRow
                                key={reason}
                                title={formatReason(t, reasonGroup, reason)}
                                onPress={() =>
                                    handleReject(sheet.item.id, reason)
                                }
                            />
                        ))}
                    </ListCard>
                    <Button
                        variant="dangerOutline"
                        icon="gavel"
                        label={t("moderation.console.banInstead")}
                        onPress={() => setSheet({ ...sheet, kind: "ban" })}
                    />
                </Sheet>
            )}
            {sheet?.kind === "ban" && (
                <BanSheet
                    name={getMemberName(sheet.item)}
                    sendDecision={(reason) =>
                        banMember({ id: sheet.item.memberId, body: { reason } })
                    }
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
