import type { AlarmRecipient } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { ListCard } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";

const statusIcons = {
    pending: { name: "schedule", color: "textMuted" },
    accepted: { name: "check", color: "textMuted" },
    failed: { name: "error-outline", color: "dangerText" },
    cancelled: { name: "remove", color: "textMuted" },
    acknowledged: { name: "done-all", color: "primary" },
} as const;

interface RecipientListProps {
    recipients: AlarmRecipient[];
    /** No reply can arrive any more. */
    isEnded?: boolean;
}

export function RecipientList({
    recipients,
    isEnded = false,
}: RecipientListProps) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();

    function describeDelivery({
        status,
        acceptedChannel,
        acknowledgedAt,
        isCancelled,
    }: AlarmRecipient): string {
        if (acknowledgedAt) {
            return t("alarm.delivery.acknowledged", {
                time: formatTime(acknowledgedAt),
            });
        }
        if (isCancelled) {
            return t("alarm.delivery.cancelled");
        }
        if (isEnded && acceptedChannel) {
            return t("alarm.delivery.unconfirmed");
        }
        return t(
            `alarm.delivery.${acceptedChannel ?? (status === "failed" ? "failed" : "pending")}`,
        );
    }

    return (
        recipients.length > 0 && (
            <ListCard>
                {recipients.map((recipient) => (
                    <ListRow
                        key={recipient.id}
                        leading={
                            !hasLargeText && <Avatar name={recipient.name} />
                        }
                        title={recipient.name}
                        subtitle={describeDelivery(recipient)}
                        trailing={
                            <Icon
                                {...statusIcons[
                                    recipient.isCancelled
                                        ? "cancelled"
                                        : recipient.status
                                ]}
                            />
                        }
                    />
                ))}
            </ListCard>
        )
    );
}
