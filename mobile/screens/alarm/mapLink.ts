import type { Coordinates } from "@/api/generated";

/** "48.13740, 11.57550" */
export function formatCoordinates({ lat, lng }: Coordinates): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** An https link, because iOS has no handler for geo: links. */
export function buildMapUrl({ lat, lng }: Coordinates): string {
    return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lng.toFixed(5)}`;
}
