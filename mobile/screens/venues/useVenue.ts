import { api, useGetVenueQuery } from "@/api/generated";

/** Returns a query for QueryView. Until it answers, its data is the venue from the cached list. */
export function useVenue(venueId: string, { skip }: { skip: boolean }) {
    const query = useGetVenueQuery({ id: venueId }, { skip });
    const listedVenue = api.endpoints.listVenues
        .useQueryState()
        .data?.items.find(({ id }) => id === venueId);
    return { ...query, data: query.currentData ?? listedVenue };
}
