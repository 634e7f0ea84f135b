import type { Locale } from "@/api/generated";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { translators } from "./translator";

type DateInput = Date | string | number;

const dateFormats = {
    de: { locale: de, day: "EEE, d. MMM", date: "d. MMMM yyyy" },
    en: { locale: enGB, day: "EEE d MMM", date: "d MMMM yyyy" },
};

/** "19:30" */
export function formatTime(date: DateInput): string {
    return format(date, "HH:mm");
}

/** "15 January 2027" */
export function formatDate(date: DateInput, locale: Locale): string {
    return format(date, dateFormats[locale].date, {
        locale: dateFormats[locale].locale,
    });
}

/** "Today", "Yesterday", "Tomorrow" or "Fri 15 Jan"; the full date beyond half a year. */
export function formatDay(
    date: DateInput,
    locale: Locale,
    now: DateInput = Date.now(),
): string {
    const t = translators[locale];
    const dayOffset = differenceInCalendarDays(date, now);
    switch (dayOffset) {
        case -1:
            return t("common.yesterday");
        case 0:
            return t("common.today");
        case 1:
            return t("common.tomorrow");
    }
    if (Math.abs(dayOffset) > 180) {
        return formatDate(date, locale);
    }
    return format(date, dateFormats[locale].day, {
        locale: dateFormats[locale].locale,
    });
}

/** "Fri 15 Jan, 19:30" */
export function formatDayAndTime(date: DateInput, locale: Locale): string {
    return `${formatDay(date, locale)}, ${formatTime(date)}`;
}

/** "Anna, Deniz and Kim". Hermes has no Intl.ListFormat. */
export function formatList(items: string[], locale: Locale): string {
    if (items.length < 2) {
        return items.join("");
    }
    return `${items.slice(0, -1).join(", ")} ${translators[locale]("common.and")} ${items.at(-1)}`;
}
