import type { Locale } from "@/api/generated";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";

interface PreferencesState {
    /** null follows the device. */
    chosenLocale: Locale | null;
    deviceLocale: Locale;
}

const initialState: PreferencesState = {
    chosenLocale: null,
    deviceLocale: "en",
};

const preferencesSlice = createSlice({
    name: "preferences",
    initialState,
    reducers: {
        localeChosen(state, action: PayloadAction<Locale | null>) {
            state.chosenLocale = action.payload;
        },
        deviceLocaleChanged(state, action: PayloadAction<Locale>) {
            state.deviceLocale = action.payload;
        },
    },
});

export const { localeChosen, deviceLocaleChanged } = preferencesSlice.actions;

export const preferencesReducer = persistSlice(preferencesSlice.reducer, {
    key: "preferences",
    version: 1,
    schema: z.object({ chosenLocale: z.enum(["de", "en"]).nullable() }),
});

export const selectLocale = (state: RootState): Locale =>
    state.preferences.chosenLocale ?? state.preferences.deviceLocale;
