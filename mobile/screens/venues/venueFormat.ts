import type { Locale, Venue } from "@/api/generated";
import { formatTime } from "@/localization/format";
import type { Translate } from "@/localization/translator";
import { millisecondsInDay } from "date-fns/constants";
import { getISODay } from "date-fns/getISODay";
import type { ListedVenue } from "./venueSearch";

export const weekdayKeys = [
    "monday",
    "tuesday",
    "wednesday",
    "thursday",
    "friday",
    "saturday",
    "sunday",
] as const;

/** "350 m", "1.2 km" or "24 km" */
export function formatDistance(distanceKm: number, locale: Locale): string {
    const meters = Math.max(50, Math.round(distanceKm * 20) * 50);
    if (meters < 1000) {
        return `${meters} m`;
    }
    const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
    return `${distanceKm.toLocaleString(locale, { maximumFractionDigits })} km`;
}

/** "Café · 350 m" */
export function formatVenueSummary(
    { category, distanceKm }: ListedVenue,
    t: Translate,
    locale: Locale,
): string {
    const categoryName = t(`venues.categories.${category}`);
    return distanceKm === undefined
        ? categoryName
        : `${categoryName} · ${formatDistance(distanceKm, locale)}`;
}

/** "Open until 22:00", or "Closed until Tuesday, 18:00" when that is a day or more away. */
export function formatOpenState(
    { isOpen, openStateChangesAt }: Venue,
    t: Translate,
    now = Date.now(),
): string {
    if (openStateChangesAt === undefined) {
        return t("venues.alwaysOpen");
    }
    const changesAt = Date.parse(openStateChangesAt);
    const weekdayKey = weekdayKeys[getISODay(changesAt) - 1];
    const time =
        weekdayKey && changesAt - now >= millisecondsInDay
            ? `${t(`venues.weekdays.${weekdayKey}`)}, ${formatTime(changesAt)}`
            : formatTime(changesAt);
    return t(isOpen ? "venues.openUntil" : "venues.closedUntil", { time });
}
