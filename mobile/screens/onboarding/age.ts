export const minAge = 18;

const berlinDateFormat = new Intl.DateTimeFormat("en-US", {
    timeZone: "Europe/Berlin",
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
});

/** Returns the completed years in Berlin for a YYYY-MM-DD date, as the server computes them. */
export function computeAge(dateOfBirth: string, now: number): number {
    const [month, day, year] = berlinDateFormat.format(now).split("/");
    // As YYYYMMDD numbers, two dates are 10,000 apart for each completed year.
    return Math.floor(
        (Number(`${year}${month}${day}`) -
            Number(dateOfBirth.replaceAll("-", ""))) /
            10_000,
    );
}
