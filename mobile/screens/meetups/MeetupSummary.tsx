import type { Meetup } from "@/api/generated";
import { Text } from "@/components/Text/Text";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { MeetupStateBadge } from "./MeetupStateBadge";

/** The part of a meetup that both members see: its state, time and place. */
export function MeetupSummary({ meetup }: { meetup: Meetup }) {
    const { t, locale } = useTranslation();
    const { state, place } = meetup;
    const isCancelled = state === "cancelled";
    return (
        <View style={styles.summary}>
            <MeetupStateBadge state={state} />
            <View>
                <Text
                    variant="section"
                    color={isCancelled ? "textMuted" : "text"}
                    style={isCancelled && styles.cancelled}
                >
                    {formatDayAndTime(meetup.startsAt, locale)}
                </Text>
                <Text color="textMuted">
                    {place.isSafeVenue
                        ? `${place.name} · ${t("meetups.safeVenue")}`
                        : place.name}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: spacing.sm },
    cancelled: { textDecorationLine: "line-through" },
});
