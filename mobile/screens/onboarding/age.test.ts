import { computeAge } from "./age";

test.each([
    ["2009-01-16", "2027-01-15T22:59:00Z", 17],
    ["2009-01-16", "2027-01-15T23:00:00Z", 18],
    ["2008-02-29", "2026-02-28T12:00:00Z", 17],
    ["2008-02-29", "2026-03-01T12:00:00Z", 18],
    ["1958-12-31", "2027-01-01T12:00:00Z", 68],
])(
    "born %s, the age in Berlin at %s is %i",
    (dateOfBirth, now, expectedAge) => {
        expect(computeAge(dateOfBirth, Date.parse(now))).toBe(expectedAge);
    },
);
