import type { Helpline } from "@/api/generated";

const munichHourFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone: "Europe/Berlin",
    hour: "numeric",
    hour12: false,
});

/** Returns undefined when the exact hours are not known. */
export function isHelplineOpen(
    { dailyHours }: Pick<Helpline, "dailyHours">,
    now: number,
): boolean | undefined {
    // Some engines format midnight as 24.
    const hour = parseInt(munichHourFormat.format(now), 10) % 24;
    return (
        dailyHours && dailyHours.openHour <= hour && hour < dailyHours.closeHour
    );
}
