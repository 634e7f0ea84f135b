import type { VenueOpeningPeriod } from "@/api/generated";
import { formatTime } from "@/localization/format";
import { getISODay } from "date-fns/getISODay";
import { subDays } from "date-fns/subDays";

/** Reads `date` in the phone's time zone. A period that does not close after it opens ends on the next day. */
export function isOpenAt(periods: VenueOpeningPeriod[], date: Date): boolean {
    const time = formatTime(date);
    return periods.some(({ weekday, opens, closes }) => {
        const isOvernight = closes <= opens;
        if (weekday === getISODay(date)) {
            return time >= opens && (isOvernight || time < closes);
        }
        return (
            isOvernight &&
            weekday === getISODay(subDays(date, 1)) &&
            time < closes
        );
    });
}
