import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { QueryView } from "@/components/QueryView/QueryView";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { Text } from "@/components/Text/Text";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { spacing } from "@/theme";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useEffect } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

export interface PagedQuery<Item> {
    currentData?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
}

interface PagedListProps<Item> {
    query: PagedQuery<Item>;
    renderItem: (item: Item) => ReactElement;
    emptyState: ReactElement;
    /** The height of one skeleton row. */
    itemHeight: number;
    intro?: string;
    hiddenIds?: readonly (string | number)[];
}

/** With fewer items than this, the next page loads without scrolling. */
const minItemCount = 10;

/** A cursor-paged list with its loading, error and empty states. It fills a Page that is not scrollable. */
export function PagedList<Item extends { id: string | number }>({
    query,
    renderItem,
    emptyState,
    itemHeight,
    intro,
    hiddenIds = [],
}: PagedListProps<Item>) {
    const {
        currentData,
        error,
        isFetching,
        hasNextPage,
        fetchNextPage,
        refetch,
    } = query;
    const refreshControl = <RefreshControl {...useRefreshControl(refetch)} />;
    const items =
        currentData?.pages
            .flatMap((page) => page.items)
            .filter(({ id }) => !hiddenIds.includes(id)) ?? [];
    const canLoadMore = hasNextPage && !isFetching && !error;
    const needsMoreItems = canLoadMore && items.length < minItemCount;

    useEffect(() => {
        if (needsMoreItems) {
            fetchNextPage();
        }
    }, [needsMoreItems, fetchNextPage]);

    if (items.length === 0) {
        const isEmpty = currentData !== undefined && !hasNextPage && !error;
        return (
            <ScrollView
                contentContainerStyle={[styles.content, styles.state]}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
            >
                <QueryView
                    query={{
                        data: isEmpty ? emptyState : undefined,
                        error,
                        isFetching,
                        refetch,
                    }}
                    skeletonHeights={[itemHeight, itemHeight, itemHeight]}
                >
                    {(content) => content}
                </QueryView>
            </ScrollView>
        );
    }
    return (
        <FlashList
            data={items}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => (
                <View style={styles.item}>{renderItem(item)}</View>
            )}
            ListHeaderComponent={
                intro ? (
                    <Text
                        variant="caption"
                        color="textMuted"
                        style={styles.item}
                    >
                        {intro}
                    </Text>
                ) : null
            }
            ListFooterComponent={
                canLoadMore || (hasNextPage && isFetching) ? (
                    <Skeleton heights={[itemHeight]} />
                ) : (
                    <ErrorBanner error={error} onRetry={refetch} />
                )
            }
            onEndReached={() => canLoadMore && fetchNextPage()}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xl,
    },
    state: { flexGrow: 1 },
    item: { paddingBottom: spacing.md },
});
