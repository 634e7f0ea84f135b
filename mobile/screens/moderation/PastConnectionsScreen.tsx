import { usePastConnectionsInfiniteQuery } from "@/api/moderationPages";
import { useMemberActions } from "@/hooks/useMemberActions";
import { formatDate } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { CardListPage } from "./CardListPage";
import { MemberRow } from "./MemberRow";

export function PastConnectionsScreen() {
    const { t, locale } = useTranslation();
    const query = usePastConnectionsInfiniteQuery();
    const { reportMember } = useMemberActions();
    return (
        <CardListPage
            textGroup="pastConnections"
            emptyIcon="history"
            query={query}
            itemHeight={88}
            intro={t("moderation.pastConnections.intro")}
            renderItem={({ memberId, firstName, startedAt, endedAt }) => (
                <MemberRow
                    name={firstName}
                    details={[
                        t("moderation.pastConnections.startedOn", {
                            date: formatDate(startedAt, locale),
                        }),
                        t("moderation.pastConnections.endedOn", {
                            date: formatDate(endedAt, locale),
                        }),
                    ]}
                    action={{
                        label: t("moderation.report"),
                        formatAccessibilityLabel: (name) =>
                            t("moderation.reportMember", { name }),
                        onPress: () =>
                            reportMember({ id: memberId, name: firstName }),
                    }}
                />
            )}
        />
    );
}
