import { cursorPagination, toCursorParams } from "./cursorPagination";
import { api, type DiscoverPage } from "./generated";

/** The argument only keeps previews and profiles in separate cache entries. */
export const { useListDiscoverPagesInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        listDiscoverPages: build.infiniteQuery<
            DiscoverPage,
            { isVerified: boolean },
            string
        >({
            infiniteQueryOptions: {
                ...cursorPagination,
                // Decided members leave the results, so the first page always holds the next cards.
                refetchCachedPages: false,
            },
            query: ({ pageParam }) => ({
                url: "/discover",
                params: toCursorParams(pageParam),
            }),
            providesTags: ["Discover"],
        }),
    }),
});
