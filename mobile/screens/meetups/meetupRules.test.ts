import { findCurrentMeetup } from "./meetupRules";

const now = Date.parse("2027-01-15T19:00:00Z");

function buildMeetup(hoursFromNow, overrides = {}) {
    const startsAt = new Date(now + hoursFromNow * 3_600_000).toISOString();
    return { confirmed: { startsAt, place: { name: "Café" } }, ...overrides };
}

test.each([
    [3, true],
    [3.1, false],
    [-12, true],
    [-12.1, false],
])("a meetup %d hours from now is current: %s", (hoursFromNow, isCurrent) => {
    expect(
        findCurrentMeetup([buildMeetup(hoursFromNow)], now) !== undefined,
    ).toBe(isCurrent);
});

test("an earlier meetup stays current while it has a timer", () => {
    const meetup = buildMeetup(-20, { timer: { state: "armed" } });

    expect(findCurrentMeetup([meetup], now)).toBe(meetup.confirmed);
});

test("the meetup nearest to now is current", () => {
    const meetups = [
        buildMeetup(-6),
        buildMeetup(1),
        buildMeetup(0, { confirmed: undefined }),
    ];

    expect(findCurrentMeetup(meetups, now)).toBe(meetups[1].confirmed);
});
