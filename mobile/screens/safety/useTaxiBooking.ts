import { useGetTaxiLinkQuery } from "@/api/generated";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { findPosition } from "@/services/location/findPosition";
import { useServices } from "@/services/ServicesContext";
import { useState } from "react";

/** An older fix could send the taxi to where the member was before. */
const maxPositionAgeMs = 5 * 60_000;

type BookingStatus =
    "idle" | "locating" | "permissionDenied" | "positionUnavailable";

export function useTaxiBooking() {
    const { location } = useServices();
    const openUrl = useOpenUrl();
    const linkQuery = useGetTaxiLinkQuery();
    const [status, setStatus] = useState<BookingStatus>("idle");

    async function openBooking(urlTemplate: string) {
        setStatus("locating");
        if ((await location.requestPermission()) !== "granted") {
            setStatus("permissionDenied");
            return;
        }
        const position = await findPosition(location, 8000);
        if (!position || Date.now() - position.measuredAt > maxPositionAgeMs) {
            setStatus("positionUnavailable");
            return;
        }
        setStatus("idle");
        openUrl(
            urlTemplate
                .replaceAll("{lat}", position.lat.toFixed(5))
                .replaceAll("{lng}", position.lng.toFixed(5)),
        );
    }

    return { linkQuery, status, openBooking };
}
