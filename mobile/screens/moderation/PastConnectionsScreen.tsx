import { usePastConnectionsInfiniteQuery } from "@/api/moderationPages";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useMemberActions } from "@/hooks/useMemberActions";
import { formatDate } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { CardList } from "./CardList";
import { MemberRow } from "./MemberRow";

export function PastConnectionsScreen() {
    const { t, locale } = useTranslation();
    const query = usePastConnectionsInfiniteQuery();
    const { reportMember } = useMemberActions();
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    hasBackButton
                    title={t("moderation.pastConnections.title")}
                />
            }
        >
            <CardList
                query={query}
                itemHeight={88}
                intro={t("moderation.pastConnections.intro")}
                emptyState={
                    <StateView
                        icon="history"
                        title={t("moderation.pastConnections.emptyTitle")}
                        message={t("moderation.pastConnections.emptyMessage")}
                    />
                }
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
                            accessibilityLabel: t("moderation.reportMember", {
                                name:
                                    firstName ?? t("moderation.unnamedMember"),
                            }),
                            onPress: () =>
                                reportMember({ id: memberId, name: firstName }),
                        }}
                    />
                )}
            />
        </Page>
    );
}
