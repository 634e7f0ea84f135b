import type { ReportSummary } from "@/api/generated";
import { useOpenReportsInfiniteQuery } from "@/api/moderationPages";
import { Card } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { CardList } from "./CardList";
import { CaseHeading } from "./CaseHeading";
import { EmptyQueue } from "./EmptyQueue";
import { ReportReasonBadge } from "./ReportReasonBadge";
import { useQueueSync } from "./useQueueSync";

export function ReportQueue() {
    const query = useOpenReportsInfiniteQuery();
    useQueueSync("reports", query);
    return (
        <CardList
            query={query}
            itemHeight={120}
            emptyState={<EmptyQueue />}
            renderItem={(report) => <ReportCard report={report} />}
        />
    );
}

function ReportCard({ report }: { report: ReportSummary }) {
    const { t, locale } = useTranslation();
    const navigation = useNavigation();
    const name = report.memberName ?? t("moderation.unnamedMember");
    return (
        <Touchable
            label={`${name}, ${t(`moderation.reportReasons.${report.reason}`)}`}
            onPress={() =>
                navigation.navigate("ReportDetail", { reportId: report.id })
            }
        >
            <Card>
                <CaseHeading
                    name={name}
                    caption={formatDayAndTime(report.createdAt, locale)}
                    trailing={<Icon name="chevron-right" color="textMuted" />}
                />
                <ReportReasonBadge reason={report.reason} />
                {report.note !== "" && (
                    <Text numberOfLines={2}>{report.note}</Text>
                )}
            </Card>
        </Touchable>
    );
}
