import { buildThreadRows } from "./threadRows";

/** Takes [senderId, local time] pairs. */
function listRowKinds(entries, meetupsSequence = entries.length) {
    const messages = entries.map(([senderId, sentAt], index) => ({
        id: `${index}`,
        sequence: index + 1,
        senderId,
        sentAt,
    }));
    return buildThreadRows({
        messages,
        outbox: [],
        partnerId: "jonas",
        meetupsSequence,
    }).map(({ kind, isNewDay }) => (isNewDay ? "day" : kind));
}

test("midnight starts a new day, however short the pause", () => {
    expect(
        listRowKinds([
            ["jonas", "2027-01-15T23:59"],
            ["jonas", "2027-01-16T00:00"],
        ]),
    ).toEqual(["day", "message", "day", "message", "meetups"]);
});

test("a pause of an hour gets a separator", () => {
    expect(
        listRowKinds([
            ["jonas", "2027-01-15T10:00"],
            ["jonas", "2027-01-15T10:59"],
            ["jonas", "2027-01-15T11:59"],
        ]),
    ).toEqual(["day", "message", "message", "separator", "message", "meetups"]);
});

test("later messages follow the meetup cards, and only the last has a delivery note", () => {
    expect(
        listRowKinds(
            [
                ["lena", "2027-01-15T10:00"],
                ["lena", "2027-01-15T10:01"],
            ],
            1,
        ),
    ).toEqual(["day", "message", "meetups", "message", "delivery"]);
});
