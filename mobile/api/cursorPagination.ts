/** The `infiniteQueryOptions` of a list with `cursor` and `nextCursor`. The generator cannot emit infinite queries. */
export const cursorPagination = {
    initialPageParam: "",
    getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

/** The query parameters of one page. */
export function toCursorParams(pageParam: string): { cursor?: string } {
    return pageParam ? { cursor: pageParam } : {};
}
