import type { Meetup, MeetupState } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import type { IconName } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

const stateIcons: Record<MeetupState, IconName> = {
    planned: "event",
    checkedIn: "verified",
    done: "event-available",
    cancelled: "event-busy",
};

/** The part of a meetup that both members see: its state, time and place. */
export function MeetupSummary({
    meetup,
    isLarge = false,
}: {
    meetup: Meetup;
    isLarge?: boolean;
}) {
    const { t, locale } = useTranslation();
    const { state, place } = meetup;
    const isCancelled = state === "cancelled";
    return (
        <View style={styles.summary}>
            <Badge
                icon={stateIcons[state]}
                tone={isCancelled ? "warning" : "info"}
                label={t(`meetups.state.${state}`)}
            />
            <View>
                <Text
                    variant={isLarge ? "heading" : "section"}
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
