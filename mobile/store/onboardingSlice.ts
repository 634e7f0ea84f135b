import { api } from "@/api/generated";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { accountLoaded } from "./accountSlice";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";

const onboardingSchema = z.object({
    /** The latest sign-in code that was sent, so that a trip to the mail app can end the process. */
    codeRequest: z.object({ email: z.string(), sentAt: z.number() }).nullable(),
    /** YYYY-MM-DD, once the member has confirmed the resulting age. */
    dateOfBirth: z.iso.date().nullable(),
});

const initialState: z.infer<typeof onboardingSchema> = {
    codeRequest: null,
    dateOfBirth: null,
};

const onboardingSlice = createSlice({
    name: "onboarding",
    initialState,
    reducers: {
        dateOfBirthConfirmed(state, action: PayloadAction<string>) {
            state.dateOfBirth = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountLoaded, (state) => {
                state.codeRequest = null;
            })
            .addMatcher(
                api.endpoints.requestSignInCode.matchFulfilled,
                (state, { meta }) => {
                    state.codeRequest = {
                        email: meta.arg.originalArgs.body.email,
                        sentAt: meta.fulfilledTimeStamp,
                    };
                },
            )
            .addMatcher(
                isAnyOf(
                    accountDataCleared,
                    api.endpoints.completeOnboarding.matchFulfilled,
                ),
                () => initialState,
            ),
});

export const { dateOfBirthConfirmed } = onboardingSlice.actions;

export const onboardingReducer = persistSlice(onboardingSlice.reducer, {
    key: "onboarding",
    version: 1,
    schema: onboardingSchema,
});

export const selectCodeRequest = (state: RootState) =>
    state.onboarding.codeRequest;

export const selectConfirmedDateOfBirth = (state: RootState) =>
    state.onboarding.dateOfBirth;
