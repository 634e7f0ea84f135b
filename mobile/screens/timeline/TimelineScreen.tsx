import type { TimelineEntry } from "@/api/generated";
import { useListTimelinePagesInfiniteQuery } from "@/api/timelinePages";
import { Card } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { PagedList } from "@/components/PagedList/PagedList";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { formatDay, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme";
import { isSameDay } from "date-fns/isSameDay";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { describeEntry } from "./describeEntry";
import { TalkSheet } from "./TalkSheet";

export function TimelineScreen({ navigation }: ScreenProps<"Timeline">) {
    const { t } = useTranslation();
    const query = useListTimelinePagesInfiniteQuery();
    const [shownTalk, setShownTalk] = useState<TimelineEntry>();
    const entries = query.data?.pages.flatMap((page) => page.items) ?? [];

    function openDetail(entry: TimelineEntry) {
        if (entry.type === "alarm") {
            navigation.navigate("AlarmDetail", { alarmId: entry.refId });
        } else if (entry.type === "companion") {
            setShownTalk(entry);
        } else {
            navigation.navigate("MeetupDetail", {
                meetupId: entry.meetup?.id ?? entry.refId,
            });
        }
    }

    return (
        <Page
            header={
                <Header
                    title={t("safety.timeline.title")}
                    hasBackButton
                    hasEmergencyButton
                />
            }
            isScrollable={false}
        >
            <PagedList
                query={query}
                items={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={({ item, index }) => (
                    <EntryRow
                        entry={item}
                        isFirstOfDay={
                            !isSameDay(item.at, entries[index - 1]?.at ?? 0)
                        }
                        onPress={() => openDetail(item)}
                    />
                )}
                ListHeaderComponent={
                    <Text color="textMuted">
                        {t("safety.timeline.privacy")}
                    </Text>
                }
                emptyState={
                    <StateView
                        icon="history"
                        title={t("safety.timeline.emptyTitle")}
                        message={t("safety.timeline.emptyMessage")}
                    />
                }
                skeletonHeights={[24, 64, 64, 24, 64]}
            />
            {shownTalk && (
                <TalkSheet
                    entry={shownTalk}
                    onClose={() => setShownTalk(undefined)}
                />
            )}
        </Page>
    );
}

interface EntryRowProps {
    entry: TimelineEntry;
    isFirstOfDay: boolean;
    onPress: () => void;
}

function EntryRow({ entry, isFirstOfDay, onPress }: EntryRowProps) {
    const { t, locale } = useTranslation();
    const { icon, title, details, isDanger } = describeEntry(entry, t);
    return (
        <View>
            {isFirstOfDay && (
                <Text variant="section" style={styles.day}>
                    {formatDay(entry.at, locale)}
                </Text>
            )}
            <Card style={styles.card}>
                <ListRow
                    icon={icon}
                    title={title}
                    subtitle={`${formatTime(entry.at)} · ${details}`}
                    isDanger={isDanger}
                    onPress={onPress}
                />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    day: { marginTop: spacing.page },
    card: { marginTop: spacing.sm, paddingVertical: 0 },
});
