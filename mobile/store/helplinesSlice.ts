import { api, type Helpline } from "@/api/generated";
import bundledHelplines from "@/api/helplines.generated.json";
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";

const textSchema = z.object({ de: z.string(), en: z.string() });

const helplineSchema = z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    url: z.string().optional(),
    description: textSchema,
    hours: textSchema,
    dailyHours: z
        .object({ openHour: z.number(), closeHour: z.number() })
        .optional(),
}) satisfies z.ZodType<Helpline>;

interface HelplinesState {
    /** null until the server has answered once. The list is public, so it outlives a sign-out. */
    fetchedHelplines: Helpline[] | null;
}

const initialState: HelplinesState = { fetchedHelplines: null };

const helplinesSlice = createSlice({
    name: "helplines",
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder.addMatcher(
            api.endpoints.listHelplines.matchFulfilled,
            (state, action) => {
                state.fetchedHelplines = action.payload;
            },
        ),
});

export const helplinesReducer = persistSlice(helplinesSlice.reducer, {
    key: "helplines",
    version: 1,
    schema: z.object({ fetchedHelplines: z.array(helplineSchema).nullable() }),
});

export const selectHelplines = (state: RootState): Helpline[] =>
    state.helplines.fetchedHelplines ?? bundledHelplines;
