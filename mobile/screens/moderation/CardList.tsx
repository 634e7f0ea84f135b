import { PagedList } from "@/components/PagedList/PagedList";
import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import { type ComponentProps, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

export type CardQuery<Item> = ComponentProps<typeof PagedList>["query"] & {
    data?: { pages: { items: Item[] }[] };
};

export interface CardListProps<Item> {
    query: CardQuery<Item>;
    renderItem: (item: Item) => ReactElement;
    emptyState: ReactElement;
    /** The height of one skeleton card. */
    itemHeight: number;
    intro?: string;
    hiddenIds?: readonly (string | number)[];
}

/** A moderator who decides from the top never scrolls, so the next page also loads below this count. */
const minItemCount = 10;

export function CardList<Item extends { id: string | number }>({
    query,
    renderItem,
    emptyState,
    itemHeight,
    intro,
    hiddenIds = [],
}: CardListProps<Item>) {
    const { data, error, isFetching, hasNextPage, fetchNextPage } = query;
    const items =
        data?.pages
            .flatMap((page) => page.items)
            .filter(({ id }) => !hiddenIds.includes(id)) ?? [];
    const needsMoreItems =
        hasNextPage && !isFetching && !error && items.length < minItemCount;
    const skeletonHeights = [itemHeight, itemHeight, itemHeight];

    useEffect(() => {
        if (needsMoreItems) {
            fetchNextPage();
        }
    }, [needsMoreItems, fetchNextPage]);

    return (
        <PagedList
            // Without data, a list whose next page is missing shows the loading or error state, not the empty one.
            query={
                items.length === 0 && hasNextPage
                    ? { ...query, data: undefined }
                    : query
            }
            items={items}
            emptyState={emptyState}
            skeletonHeights={skeletonHeights}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => (
                <View style={styles.item}>{renderItem(item)}</View>
            )}
            ListHeaderComponent={
                intro ? (
                    <Text color="textMuted" style={styles.intro}>
                        {intro}
                    </Text>
                ) : null
            }
        />
    );
}

const styles = StyleSheet.create({
    intro: { paddingBottom: spacing.lg },
    item: { paddingBottom: spacing.md },
});
