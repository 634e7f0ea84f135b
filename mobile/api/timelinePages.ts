import { cursorPagination, toCursorParams } from "./cursorPagination";
import { api, type TimelinePage } from "./generated";

export const { useListTimelinePagesInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        listTimelinePages: build.infiniteQuery<TimelinePage, void, string>({
            infiniteQueryOptions: cursorPagination,
            query: ({ pageParam }) => ({
                url: "/timeline",
                params: toCursorParams(pageParam),
            }),
            providesTags: ["Timeline"],
        }),
    }),
});
