import { getErrorCode } from "@/api/errors";
import { api, type DiscoverCard } from "@/api/generated";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from "./createStore";
import { memberBlocked } from "./moderationSlice";
import { serverEventReceived } from "./serverEventActions";
import { accountDataCleared } from "./sessionActions";

interface DeckState {
    /** Members who may still be in a cached page but must not be shown. */
    dismissals: Record<string, "decided" | "blocked" | "unavailable">;
    /** The card of the latest decision, if that was a stored pass. */
    undoableCard?: DiscoverCard;
    /** Shown first after an undo or a failed decision, whether or not a cached page holds it. */
    restoredCard?: DiscoverCard;
    restoreCount: number;
}

interface DiscoverState {
    deck: DeckState;
    /** A connection is reported by the like's response and by the event, and gets one sheet. */
    newConnections: Record<string, "pending" | "shown">;
}

const initialState: DiscoverState = {
    deck: { dismissals: {}, restoreCount: 0 },
    newConnections: {},
};

const isFilterChange = isAnyOf(
    api.endpoints.setDiscoverCity.matchFulfilled,
    api.endpoints.setDiscoverDistance.matchFulfilled,
    api.endpoints.setDiscoverPreferences.matchFulfilled,
);

const discoverSlice = createSlice({
    name: "discover",
    initialState,
    reducers: {
        cardDecided({ deck }, { payload: card }: PayloadAction<DiscoverCard>) {
            deck.dismissals[card.id] = "decided";
            deck.undoableCard = undefined;
            deck.restoredCard = undefined;
        },
        passStored({ deck }, { payload: card }: PayloadAction<DiscoverCard>) {
            deck.undoableCard = card;
        },
        cardRestored({ deck }, { payload: card }: PayloadAction<DiscoverCard>) {
            delete deck.dismissals[card.id];
            deck.undoableCard = undefined;
            deck.restoredCard = card;
            deck.restoreCount += 1;
        },
        deckReset(state) {
            state.deck = initialState.deck;
        },
        connectionShown(state, { payload: id }: PayloadAction<string>) {
            state.newConnections[id] = "shown";
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(memberBlocked, ({ deck }, { payload }) => {
                deck.dismissals[payload.userId] = "blocked";
            })
            .addCase(serverEventReceived, (state, { payload }) => {
                if (payload.type === "match") {
                    state.newConnections[payload.resourceId] ??= "pending";
                }
            })
            .addMatcher(
                api.endpoints.likeMember.matchFulfilled,
                (state, { payload: { connectionId } }) => {
                    if (connectionId) {
                        state.newConnections[connectionId] ??= "pending";
                    }
                },
            )
            .addMatcher(
                api.endpoints.unblockMember.matchFulfilled,
                ({ deck }, { meta }) => {
                    delete deck.dismissals[meta.arg.originalArgs.id];
                },
            )
            .addMatcher(
                api.endpoints.getMember.matchRejected,
                ({ deck }, { payload, meta }) => {
                    if (getErrorCode(payload) === "not_found") {
                        deck.dismissals[meta.arg.originalArgs.id] ??=
                            "unavailable";
                    }
                },
            )
            .addMatcher(isFilterChange, ({ deck }) => {
                deck.undoableCard = undefined;
                deck.restoredCard = undefined;
            }),
});

export const {
    cardDecided,
    passStored,
    cardRestored,
    deckReset,
    connectionShown,
} = discoverSlice.actions;

export const discoverReducer = discoverSlice.reducer;

export const selectDeck = (state: RootState) => state.discover.deck;

export function selectPendingConnectionId(
    state: RootState,
): string | undefined {
    const { newConnections } = state.discover;
    return Object.keys(newConnections).find(
        (id) => newConnections[id] === "pending",
    );
}
