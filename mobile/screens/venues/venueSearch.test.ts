import type { Venue } from "@/api/generated";
import { translators } from "@/localization/translator";
import { munichCenter } from "@/utils/geo";
import { formatDistance, formatOpenState } from "./venueFormat";
import { getMapCenter, searchVenues } from "./venueSearch";

function buildVenue(fields: Partial<Venue>): Venue {
    return {
        id: "venue-id",
        name: "Café Zur Flößerin",
        category: "cafe",
        address: "Uferweg 9, München",
        location: munichCenter,
        openingHours: [],
        isOpen: true,
        safeWordSupported: true,
        isActive: true,
        ...fields,
    };
}

test.each([
    "flößerin",
    "FLOESSERIN",
    "flosserin",
    " cafe  flö",
    "Flo\u0308ß",
    "muenchen",
])("the search for %j finds the venue", (searchText) => {
    const venues = [
        buildVenue({}),
        buildVenue({ name: "Bar", address: "Hof 1" }),
    ];

    expect(searchVenues(venues, { searchText }, undefined)).toEqual([
        venues[0],
    ]);
});

test("the filters require an open venue with a safe word", () => {
    const venues = [
        buildVenue({}),
        buildVenue({ isOpen: false }),
        buildVenue({ safeWordSupported: false }),
    ];
    const filter = {
        searchText: "",
        isOpenRequired: true,
        isSafeWordRequired: true,
    };

    expect(searchVenues(venues, filter, undefined)).toEqual([venues[0]]);
});

test("far from every venue, the map centres on the nearest one", () => {
    const northernLocation = { lat: 48.2, lng: 11.58 };
    const berlin = { lat: 52.52, lng: 13.4 };
    const venues = searchVenues(
        [buildVenue({}), buildVenue({ location: northernLocation })],
        { searchText: "" },
        berlin,
    );

    expect(getMapCenter(venues, berlin)).toEqual(northernLocation);
});

test.each([
    [0, "50 m"],
    [0.34, "350 m"],
    [0.99, "1 km"],
    [1.24, "1,2 km"],
    [23.6, "24 km"],
])("%d km is written as %s in German", (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm, "de")).toBe(expectedText);
});

test.each([
    [16, "Closed until 09:00"],
    [19, "Closed until Tuesday, 09:00"],
])(
    "on Friday 15 January, an opening on day %d reads %j",
    (day, expectedText) => {
        const venue = buildVenue({
            isOpen: false,
            openStateChangesAt: new Date(2027, 0, day, 9).toISOString(),
        });

        expect(
            formatOpenState(
                venue,
                translators.en,
                new Date(2027, 0, 15, 22).getTime(),
            ),
        ).toBe(expectedText);
    },
);
