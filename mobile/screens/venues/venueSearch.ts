import type { Coordinates, Venue } from "@/api/generated";
import { computeDistanceKm, munichCenter } from "@/utils/geo";

export interface VenueFilter {
    searchText: string;
    isOpenRequired?: boolean;
    isSafeWordRequired?: boolean;
}

export interface ListedVenue extends Venue {
    /** Absent without a position. */
    distanceKm?: number;
}

/** A map around a position with no venue this close would be empty. */
const maxCenteringDistanceKm = 3;

/** Makes "Flößerin", "Floesserin" and "flosserin" equal. */
function normalizeSearchText(text: string): string {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f'’]/g, "")
        .replaceAll("ß", "ss")
        .replace(/([aou])e/g, "$1");
}

function matchesSearchText(venue: Venue, searchText: string): boolean {
    const venueText = normalizeSearchText(`${venue.name} ${venue.address}`);
    return normalizeSearchText(searchText)
        .split(/[\s,.-]+/)
        .every((word) => venueText.includes(word));
}

/** Returns the matching venues, nearest first if there is a position. */
export function searchVenues(
    venues: Venue[],
    filter: VenueFilter,
    position: Coordinates | undefined,
): ListedVenue[] {
    const matches = venues.filter(
        (venue) =>
            matchesSearchText(venue, filter.searchText) &&
            (venue.isOpen || !filter.isOpenRequired) &&
            (venue.safeWordSupported || !filter.isSafeWordRequired),
    );
    if (!position) {
        return matches;
    }
    return matches
        .map((venue) => ({
            ...venue,
            distanceKm: computeDistanceKm(position, venue.location),
        }))
        .sort((first, second) => first.distanceKm - second.distanceKm);
}

export function getMapCenter(
    venues: ListedVenue[],
    position: Coordinates | undefined,
): Coordinates {
    const [nearestVenue] = venues;
    if (!position || nearestVenue?.distanceKm === undefined) {
        return munichCenter;
    }
    return nearestVenue.distanceKm <= maxCenteringDistanceKm
        ? position
        : nearestVenue.location;
}
