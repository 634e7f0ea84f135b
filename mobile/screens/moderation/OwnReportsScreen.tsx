import {
    type OwnReport,
    useMarkReportOutcomesReadMutation,
} from "@/api/generated";
import { useOwnReportsInfiniteQuery } from "@/api/moderationPages";
import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { formatDay } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { CardListPage } from "./CardListPage";
import { ReportSheet } from "./ReportSheet";

const statusBadges = {
    open: { icon: "schedule", tone: "warning" },
    actioned: { icon: "verified-user", tone: "info" },
    dismissed: { icon: "check", tone: "info" },
} as const;

export function OwnReportsScreen() {
    const { t } = useTranslation();
    const query = useOwnReportsInfiniteQuery();
    const [markOutcomesRead] = useMarkReportOutcomesReadMutation();
    const [editedReport, setEditedReport] = useState<OwnReport>();
    const hasUnreadOutcome = Boolean(query.data?.pages[0]?.unreadCount);

    useEffect(() => {
        if (hasUnreadOutcome) {
            void markOutcomesRead();
        }
    }, [hasUnreadOutcome, markOutcomesRead]);

    return (
        <CardListPage
            textGroup="ownReports"
            emptyIcon="outlined-flag"
            query={query}
            itemHeight={150}
            intro={t("moderation.ownReports.intro")}
            renderItem={(report) => (
                <OwnReportCard
                    report={report}
                    onEdit={() => setEditedReport(report)}
                />
            )}
        >
            {editedReport && (
                <ReportSheet
                    report={editedReport}
                    onClose={() => setEditedReport(undefined)}
                />
            )}
        </CardListPage>
    );
}

function OwnReportCard({
    report,
    onEdit,
}: {
    report: OwnReport;
    onEdit: () => void;
}) {
    const { t, locale } = useTranslation();
    const outcome =
        report.status === "dismissed"
            ? (report.dismissalReason ?? "noViolation")
            : report.status;
    return (
        <Card>
            <Badge
                {...statusBadges[report.status]}
                label={t(`moderation.ownReports.status.${report.status}`)}
            />
            <View>
                <Text variant="bodyStrong">
                    {report.memberName ?? t("moderation.unnamedMember")}
                </Text>
                <Text variant="caption" color="textMuted">
                    {t(`moderation.reportReasons.${report.reason}`)} ·{" "}
                    {formatDay(report.createdAt, locale)}
                </Text>
            </View>
            <Text>{t(`moderation.ownReports.outcome.${outcome}`)}</Text>
            {report.status === "open" && (
                <Button
                    variant="tonal"
                    isCompact
                    label={t("moderation.ownReports.addDetails")}
                    onPress={onEdit}
                />
            )}
        </Card>
    );
}
