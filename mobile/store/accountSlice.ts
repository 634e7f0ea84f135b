import { api, type Me } from "@/api/generated";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";

const meSchema = z.object({
    id: z.string(),
    email: z.string(),
    locale: z.enum(["de", "en"]),
    accountState: z.enum(["onboarding", "underage", "banned", "active"]),
    idStatus: z.enum(["none", "pending", "verified", "failed"]),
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
}

const initialState: AccountState = { me: null };

const accountSlice = createSlice({
    name: "account",
    initialState,
    reducers: {
        accountLoaded(state, action: PayloadAction<Me>) {
            state.me = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addMatcher(api.endpoints.getMe.matchFulfilled, (state, action) => {
                // A response that arrives after sign-out belongs to no stored account.
                if (state.me?.id === action.payload.id) {
                    state.me = action.payload;
                }
            }),
});

export const { accountLoaded } = accountSlice.actions;

export const accountReducer = persistSlice(accountSlice.reducer, {
    key: "account",
    version: 1,
    schema: z.object({ me: meSchema.nullable() }),
});

/** The stored account. It outlives an expired session. */
export const selectMe = (state: RootState) => state.account.me;

export const selectIsSignedIn = (state: RootState) =>
    state.token !== null && state.account.me !== null;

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
