import { useListDiscoverPagesInfiniteQuery } from "@/api/discoverPages";
import { useIsVerified } from "@/hooks/useIsVerified";
import { selectDeck } from "@/store/discoverSlice";
import { useAppSelector } from "@/store/hooks";
import { useEffect, useState } from "react";

/** The next page loads when this many cards are left. */
const prefetchCardCount = 5;

/** Returns the top two undecided cards, and loads pages as the member works through them. */
export function useDeck() {
    const {
        currentData,
        error,
        isFetching,
        hasNextPage,
        fetchNextPage,
        refetch,
    } = useListDiscoverPagesInfiniteQuery({ isVerified: useIsVerified() });
    const { dismissals, restoredCard, restoreCount } =
        useAppSelector(selectDeck);
    const cards = [
        ...(restoredCard ? [restoredCard] : []),
        ...(currentData?.pages.flatMap((page) => page.items) ?? []),
    ].filter(({ id }) => !dismissals[id]);

    // A refresh may find a nearer member. Swapping the card then would send a tap to the wrong person.
    const [shownId, setShownId] = useState<string>();
    const topId = restoredCard?.id ?? shownId;
    const topCard = cards.find(({ id }) => id === topId) ?? cards[0];
    if (topCard?.id !== shownId) {
        setShownId(topCard?.id);
    }

    const isPageNeeded =
        hasNextPage && cards.length <= prefetchCardCount && !error;
    useEffect(() => {
        if (isPageNeeded && !isFetching) {
            void fetchNextPage();
        }
    }, [isPageNeeded, isFetching, fetchNextPage]);

    return {
        topCard,
        /** Changes when a card returns, so that it is mounted again at rest. */
        topCardKey: `${topCard?.id}:${restoreCount}`,
        nextCard: cards.find(({ id }) => id !== topCard?.id),
        isLoading: isFetching || isPageNeeded || (!currentData && !error),
        error,
        refetch,
    };
}
