import type { ReportReason } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { useTranslation } from "@/localization/useTranslation";

const badges = {
    underage: { icon: "priority-high", tone: "warning" },
    harassment: { icon: "priority-high", tone: "warning" },
    fake: { icon: "person-off", tone: "info" },
    other: { icon: "outlined-flag", tone: "info" },
} as const;

export function ReportReasonBadge({ reason }: { reason: ReportReason }) {
    const { t } = useTranslation();
    return (
        <Badge
            {...badges[reason]}
            label={t(`moderation.reportReasons.${reason}`)}
        />
    );
}
