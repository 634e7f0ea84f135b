import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { QueryView } from "@/components/QueryView/QueryView";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { spacing } from "@/theme";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

interface InfiniteQuery {
    data?: unknown;
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Pick<
    FlashListProps<Item>,
    | "renderItem"
    | "keyExtractor"
    | "getItemType"
    | "ItemSeparatorComponent"
    | "ListHeaderComponent"
> {
    query: InfiniteQuery;
    /** The items of every loaded page. */
    items: Item[];
    emptyState: ReactNode;
    skeletonHeights: number[];
}

/** Fills a non-scrollable Page with an infinite query: its loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
    query,
    items,
    emptyState,
    skeletonHeights,
    ...listProps
}: PagedListProps<Item>) {
    const refreshControl = (
        <RefreshControl {...useRefreshControl(query.refetch)} />
    );

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetching) {
            query.fetchNextPage();
        }
    }

    if (items.length === 0) {
        return (
            <ScrollView
                contentContainerStyle={[styles.content, styles.fill]}
                refreshControl={refreshControl}
            >
                <QueryView query={query} skeletonHeights={skeletonHeights}>
                    {() => emptyState}
                </QueryView>
            </ScrollView>
        );
    }
    return (
        <FlashList
            data={items}
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
            // A new first item must appear, not stay hidden above the previous one.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={
                <View style={styles.footer}>
                    {query.isFetchingNextPage ? (
                        <Skeleton heights={skeletonHeights.slice(-1)} />
                    ) : (
                        <ErrorBanner
                            error={query.error}
                            onRetry={
                                query.hasNextPage ? loadNextPage : query.refetch
                            }
                        />
                    )}
                </View>
            }
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
    fill: { flexGrow: 1 },
    footer: { paddingTop: spacing.md },
});
