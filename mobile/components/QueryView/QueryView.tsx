import { ErrorState } from "@/components/ErrorState/ErrorState";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import type { ReactNode } from "react";

interface QueryViewProps<Data> {
    query: {
        data?: Data;
        error?: unknown;
        isFetching: boolean;
        refetch: () => unknown;
    };
    skeletonHeights: number[];
    children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state while it has none. */
export function QueryView<Data>({
    query,
    skeletonHeights,
    children,
}: QueryViewProps<Data>) {
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.error && !query.isFetching) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return <Skeleton heights={skeletonHeights} />;
}
