import type { ReportDetail } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Card, ListCard } from "@/components/Card/Card";
import { ChipGroup } from "@/components/Chip/Chip";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { formatDay, formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { CaseHeading } from "./CaseHeading";
import { EvidenceMessages } from "./EvidenceMessages";
import { EvidenceProfileCard } from "./EvidenceProfileCard";
import { ReportReasonBadge } from "./ReportReasonBadge";

interface ReportEvidenceProps {
    detail: ReportDetail;
    memberName: string;
    onOpenReport: (reportId: string) => void;
}

export function ReportEvidence({
    detail,
    memberName,
    onOpenReport,
}: ReportEvidenceProps) {
    const { t, locale } = useTranslation();
    const { report, profiles, otherReports } = detail;
    return (
        <>
            <Card>
                <CaseHeading
                    name={memberName}
                    caption={`${t(`moderation.detail.status.${report.status}`)} · ${formatDayAndTime(report.createdAt, locale)}`}
                />
                <ChipGroup>
                    <ReportReasonBadge reason={report.reason} />
                    {detail.isMemberDeleted && (
                        <Badge
                            icon="person-remove"
                            label={t("moderation.console.accountDeleted")}
                        />
                    )}
                    {detail.isMemberBanned && (
                        <Badge
                            icon="gavel"
                            tone="danger"
                            label={t("moderation.console.accountBanned")}
                        />
                    )}
                </ChipGroup>
                <Text selectable color={report.note ? "text" : "textMuted"}>
                    {report.note || t("moderation.detail.noNote")}
                </Text>
            </Card>
            {otherReports.length > 0 && (
                <Section title={t("moderation.detail.otherReports")}>
                    <ListCard>
                        {otherReports.map(
                            ({ id, reason, status, createdAt }) => (
                                <ListRow
                                    key={id}
                                    title={t(
                                        `moderation.reportReasons.${reason}`,
                                    )}
                                    subtitle={`${t(`moderation.detail.status.${status}`)} · ${formatDay(createdAt, locale)}`}
                                    onPress={() => onOpenReport(id)}
                                />
                            ),
                        )}
                    </ListCard>
                </Section>
            )}
            <Section title={t("moderation.detail.messages")}>
                <EvidenceMessages
                    reportId={report.id}
                    memberName={memberName}
                />
            </Section>
            <Section title={t("moderation.detail.profile")}>
                {profiles.length === 0 && (
                    <Text color="textMuted">
                        {t("moderation.detail.noProfile")}
                    </Text>
                )}
                {profiles.map((profile, index) => (
                    <EvidenceProfileCard key={index} profile={profile} />
                ))}
            </Section>
        </>
    );
}
