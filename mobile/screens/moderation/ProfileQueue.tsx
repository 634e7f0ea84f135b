import {
    type PendingRevision,
    useApproveRevisionMutation,
    useRejectRevisionMutation,
} from "@/api/generated";
import { usePendingRevisionsInfiniteQuery } from "@/api/moderationPages";
import { Text } from "@/components/Text/Text";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { CaseHeading } from "./CaseHeading";
import { ProfileTextView } from "./ProfileTextView";
import { ReviewQueue } from "./ReviewQueue";

export function ProfileQueue() {
    const query = usePendingRevisionsInfiniteQuery();
    const [approveRevision] = useApproveRevisionMutation();
    const [rejectRevision] = useRejectRevisionMutation();
    return (
        <ReviewQueue
            queueName="profiles"
            query={query}
            reasonGroup="revisionRejectionReasons"
            itemHeight={220}
            getMemberName={({ text }) => text.displayName}
            approveItem={(id) => approveRevision({ id })}
            rejectItem={(id, reason) =>
                rejectRevision({ id, body: { reason } })
            }
            renderContent={(revision) => <RevisionView revision={revision} />}
        />
    );
}

function RevisionView({
    revision: { text, approvedText, age, submittedAt },
}: {
    revision: PendingRevision;
}) {
    const { t, locale } = useTranslation();
    const kind = t(
        approvedText
            ? "moderation.console.editedProfile"
            : "moderation.console.newProfile",
    );
    const replacedTexts = (["displayName", "bio"] as const)
        .filter(
            (field) =>
                approvedText?.[field] && approvedText[field] !== text[field],
        )
        .map((field) => approvedText?.[field]);
    return (
        <>
            <CaseHeading
                name={text.displayName}
                age={age}
                caption={`${kind} · ${formatDayAndTime(submittedAt, locale)}`}
            />
            <ProfileTextView text={text} />
            {replacedTexts.length > 0 && (
                <Text variant="caption" color="textMuted">
                    {t("moderation.console.before", {
                        text: replacedTexts.join(" · "),
                    })}
                </Text>
            )}
        </>
    );
}
