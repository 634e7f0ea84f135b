import { getErrorCode } from "@/api/errors";
import { api, type Me } from "@/api/generated";
import {
    createSlice,
    isAnyOf,
    isRejectedWithValue,
    type PayloadAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared, accountDeleted } from "./sessionActions";

const meSchema = z.object({
    id: z.string(),
    email: z.string(),
    locale: z.enum(["de", "en"]),
    accountState: z.enum(["onboarding", "underage", "banned", "active"]),
    idStatus: z.enum(["none", "pending", "verified", "failed"]),
    idFailureReason: z
        .enum(["rejected", "expired", "duplicate", "mismatch", "reversed"])
        .optional(),
    trialEndsAt: z.string(),
    isLocked: z.boolean(),
    role: z.enum(["member", "moderator"]),
    hasProfile: z.boolean(),
    age: z.number().optional(),
    banReason: z.string().optional(),
    operatorEmail: z.string(),
}) satisfies z.ZodType<Me>;

interface AccountState {
    /** The last known account, so that the first screen renders without the network. */
    me: Me | null;
    /** Counts the refusals that show `me` may be outdated. */
    accessRefusalCount: number;
    /** True from the server's report of the deletion until the device is cleared. */
    isDeleted: boolean;
}

const initialState: AccountState = {
    me: null,
    accessRefusalCount: 0,
    isDeleted: false,
};

const accessRefusalCodes = [
    "banned",
    "underage",
    "trial_expired",
    "verification_required",
];

const accountSlice = createSlice({
    name: "account",
    initialState,
    reducers: {
        accountLoaded(state, action: PayloadAction<Me>) {
            state.me = action.payload;
        },
        trialEnded(state) {
            if (state.me) {
                state.me.isLocked = true;
            }
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addMatcher(
                isAnyOf(
                    api.endpoints.getMe.matchFulfilled,
                    api.endpoints.completeOnboarding.matchFulfilled,
                ),
                (state, action) => {
                    // A response that arrives after sign-out belongs to no stored account.
                    if (state.me?.id === action.payload.id) {
                        state.me = action.payload;
                    }
                },
            )
            .addMatcher(
                isAnyOf(
                    accountDeleted,
                    api.endpoints.deleteAccount.matchFulfilled,
                ),
                (state) => {
                    // The response and a 401 can both report one deletion, the second after the device is cleared.
                    state.isDeleted = state.me !== null;
                },
            )
            .addMatcher(isRejectedWithValue, (state, action) => {
                if (accessRefusalCodes.includes(getErrorCode(action.payload))) {
                    state.accessRefusalCount += 1;
                }
            }),
});

export const { accountLoaded, trialEnded } = accountSlice.actions;

export const accountReducer = persistSlice(accountSlice.reducer, {
    key: "account",
    version: 2,
    schema: z.object({ me: meSchema.nullable(), isDeleted: z.boolean() }),
    migrations: { 2: (state) => state && { ...state, isDeleted: false } },
});

/** The stored account. It outlives an expired session. */
export const selectMe = (state: RootState) => state.account.me;

export const selectIsSignedIn = (state: RootState) =>
    state.token !== null && state.account.me !== null;

export const selectAccessRefusalCount = (state: RootState) =>
    state.account.accessRefusalCount;

export const selectIsAccountDeleted = (state: RootState) =>
    state.account.isDeleted;

/** Decides which screens exist. */
export type AccountStage =
    | "signedOut"
    | "onboarding"
    | "underage"
    | "profileSetup"
    | "banned"
    | "active";

export function selectAccountStage(state: RootState): AccountStage {
    const me = selectMe(state);
    if (!me || !selectIsSignedIn(state)) {
        return "signedOut";
    }
    return me.accountState === "active" && !me.hasProfile
        ? "profileSetup"
        : me.accountState;
}
