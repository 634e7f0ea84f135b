import { isOpenAt } from "./openingHours";

const periods = [
    { weekday: 5, opens: "11:30", closes: "14:30" },
    { weekday: 6, opens: "18:00", closes: "24:00" },
    { weekday: 7, opens: "18:00", closes: "02:00" },
];

test.each([
    ["Fri", "2027-01-15T11:29", false],
    ["Fri", "2027-01-15T11:30", true],
    ["Fri", "2027-01-15T14:30", false],
    ["Sat", "2027-01-16T23:59", true],
    ["Sun", "2027-01-17T01:00", false],
    ["Sun", "2027-01-17T23:00", true],
    ["Mon", "2027-01-18T01:59", true],
    ["Mon", "2027-01-18T02:00", false],
])("on %s %s the venue is open: %s", (_weekday, localTime, isOpen) => {
    expect(isOpenAt(periods, new Date(localTime))).toBe(isOpen);
});
