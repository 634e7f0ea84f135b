import type { Coordinates } from "@/api/generated";

const earthRadiusKm = 6371;
const radiansPerDegree = Math.PI / 180;

export const munichCenter: Coordinates = { lat: 48.1374, lng: 11.5755 };

/** The haversine distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
    const computeHaversine = (degrees: number) =>
        Math.sin((degrees * radiansPerDegree) / 2) ** 2;
    const haversine =
        computeHaversine(to.lat - from.lat) +
        Math.cos(from.lat * radiansPerDegree) *
            Math.cos(to.lat * radiansPerDegree) *
            computeHaversine(to.lng - from.lng);
    return 2 * earthRadiusKm * Math.asin(Math.sqrt(haversine));
}

/** Returns the degrees of latitude and of longitude that `distanceKm` covers at latitude `lat`. */
export function convertKmToDegrees(
    distanceKm: number,
    lat: number,
): Coordinates {
    const latDegrees = distanceKm / (earthRadiusKm * radiansPerDegree);
    return {
        lat: latDegrees,
        lng: latDegrees / Math.cos(lat * radiansPerDegree),
    };
}
