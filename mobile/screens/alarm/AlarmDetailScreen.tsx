import { useGetAlarmQuery } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { EndAlarmButton } from "./EndAlarmButton";
import { LocationCard } from "./LocationCard";
import { RecipientList } from "./RecipientList";

export function AlarmDetailScreen({ route }: ScreenProps<"AlarmDetail">) {
    const { t, locale } = useTranslation();
    const query = useGetAlarmQuery({ id: route.params.alarmId });
    return (
        <Page
            header={
                <Header
                    title={t(`alarm.kinds.${query.data?.kind ?? "manual"}`)}
                    hasBackButton
                />
            }
            footer={
                query.data?.state === "sent" && (
                    <EndAlarmButton alarmId={query.data.id} />
                )
            }
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeletonHeights={[72, 136, 160]}>
                {({ triggeredAt, resolvedAt, recipients, location }) => (
                    <>
                        <Text variant="title">
                            {formatDayAndTime(triggeredAt, locale)}
                        </Text>
                        {resolvedAt ? (
                            <Badge
                                icon="check"
                                label={t("alarm.detail.ended", {
                                    time: formatDayAndTime(resolvedAt, locale),
                                })}
                            />
                        ) : (
                            <Badge
                                tone="danger"
                                icon="notifications-active"
                                label={t("alarm.detail.open")}
                            />
                        )}
                        <Section
                            title={t("alarm.friends.title")}
                            description={
                                recipients.length === 0
                                    ? t("alarm.status.nobodyAlerted")
                                    : undefined
                            }
                        >
                            <RecipientList
                                recipients={recipients}
                                isEnded={resolvedAt !== undefined}
                            />
                        </Section>
                        <LocationCard
                            location={location}
                            caption={
                                location
                                    ? t("alarm.detail.retention", {
                                          time: formatDayAndTime(
                                              location.measuredAt,
                                              locale,
                                          ),
                                      })
                                    : t("alarm.detail.noLocation")
                            }
                        />
                    </>
                )}
            </QueryView>
        </Page>
    );
}
