import type { AuditAction, AuditEntry } from "@/api/generated";
import { useAuditEntriesInfiniteQuery } from "@/api/moderationPages";
import { ListCard } from "@/components/Card/Card";
import type { IconName } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { CardListPage } from "./CardListPage";
import { formatReason, reasonGroupsByAction } from "./reasons";

const actionIcons: Record<AuditAction, IconName> = {
    approvePhoto: "photo",
    rejectPhoto: "hide-image",
    approveProfile: "how-to-reg",
    rejectProfile: "person-off",
    dismissReport: "outlined-flag",
    ban: "gavel",
    unban: "lock-open",
    grantRole: "add-moderator",
    revokeRole: "remove-moderator",
};

export function AuditLogScreen() {
    const query = useAuditEntriesInfiniteQuery();
    return (
        <CardListPage
            textGroup="audit"
            emptyIcon="history"
            query={query}
            itemHeight={76}
            renderItem={(entry) => <AuditRow entry={entry} />}
        />
    );
}

function AuditRow({ entry }: { entry: AuditEntry }) {
    const { t, locale } = useTranslation();
    const reasonGroup = reasonGroupsByAction[entry.action];
    const reason = reasonGroup && formatReason(t, reasonGroup, entry.reason);
    const time = formatDayAndTime(entry.createdAt, locale);
    const attribution = entry.moderatorName
        ? `${t("moderation.audit.byModerator", { name: entry.moderatorName })} · ${time}`
        : time;
    return (
        <ListCard>
            <ListRow
                icon={actionIcons[entry.action]}
                title={`${t(`moderation.audit.actions.${entry.action}`)}: ${entry.memberName ?? t("moderation.unnamedMember")}`}
                subtitle={reason ? `${reason}\n${attribution}` : attribution}
            />
        </ListCard>
    );
}
