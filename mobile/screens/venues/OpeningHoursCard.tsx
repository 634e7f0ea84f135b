import type { VenueOpeningPeriod } from "@/api/generated";
import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { millisecondsInMinute } from "date-fns/constants";
import { getISODay } from "date-fns/getISODay";
import { StyleSheet, View } from "react-native";
import { weekdayKeys } from "./venueFormat";

export function OpeningHoursCard({
    periods,
}: {
    periods: VenueOpeningPeriod[];
}) {
    const { t } = useTranslation();
    const currentWeekday = getISODay(useNow(millisecondsInMinute));
    const hasLargeText = useHasLargeText();
    return (
        <Card>
            {weekdayKeys.map((weekdayKey, index) => {
                const isToday = index + 1 === currentWeekday;
                const variant = isToday ? "bodyStrong" : "body";
                const hours = periods
                    .filter(({ weekday }) => weekday === index + 1)
                    .map(({ opens, closes }) => `${opens}–${closes}`)
                    .join("\n");
                return (
                    <View
                        key={weekdayKey}
                        accessible
                        style={!hasLargeText && styles.row}
                    >
                        <Text variant={variant}>
                            {t(`venues.weekdays.${weekdayKey}`)}
                        </Text>
                        <Text
                            variant={variant}
                            color={hours ? "text" : "textMuted"}
                            style={styles.hours}
                        >
                            {hours || t("venues.closed")}
                        </Text>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        justifyContent: "space-between",
        gap: spacing.md,
    },
    hours: { fontVariant: ["tabular-nums"] },
});
