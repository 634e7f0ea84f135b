import { isHelplineOpen } from "./isHelplineOpen";

test.each([
    ["2027-01-15T05:59:00Z", false],
    ["2027-01-15T06:00:00Z", true],
    ["2027-01-15T20:59:00Z", true],
    ["2027-01-15T21:00:00Z", false],
    ["2027-07-15T05:00:00Z", true],
    ["2027-07-15T20:00:00Z", false],
])("hours 7–22 in Munich at %s: open is %s", (time, expected) => {
    expect(
        isHelplineOpen(
            { dailyHours: { openHour: 7, closeHour: 22 } },
            Date.parse(time),
        ),
    ).toBe(expected);
});

test("a helpline that never closes is open just after midnight", () => {
    expect(
        isHelplineOpen(
            { dailyHours: { openHour: 0, closeHour: 24 } },
            Date.parse("2027-01-15T23:30:00Z"),
        ),
    ).toBe(true);
});

test("unknown hours are neither open nor closed", () => {
    expect(isHelplineOpen({}, Date.now())).toBeUndefined();
});
