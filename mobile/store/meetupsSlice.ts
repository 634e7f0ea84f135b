import { api, type Meetup } from "@/api/generated";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";

const placeSchema = z.object({
    name: z.string(),
    isSafeVenue: z.boolean(),
    venueId: z.string().optional(),
    address: z.string().optional(),
    safeWord: z.string().optional(),
});

// It omits checkIn, whose countdown is valid only at the time of its response.
const meetupSchema = z.object({
    id: z.string(),
    connectionId: z.string(),
    partner: z.object({ id: z.string(), name: z.string() }).optional(),
    state: z.enum(["planned", "checkedIn", "done", "cancelled"]),
    version: z.number(),
    startsAt: z.string(),
    place: placeSchema,
    confirmed: z
        .object({ startsAt: z.string(), place: placeSchema })
        .optional(),
    needsConfirmation: z.boolean(),
    canChange: z.boolean(),
    canSetOutcome: z.boolean(),
    sharesPartnerName: z.boolean(),
    notifiedFriends: z.array(
        z.object({
            id: z.string(),
            name: z.string(),
            status: z.enum(["pending", "sent", "failed"]),
        }),
    ),
    timer: z
        .object({
            state: z.enum(["armed", "fired"]),
            deadline: z.string(),
            alarmId: z.string().optional(),
        })
        .optional(),
    outcome: z.enum(["good", "neutral", "bad"]).optional(),
}) satisfies z.ZodType<Meetup>;

interface MeetupsState {
    /** The server's bounded list, so that plans, timers and safe words show offline. Null until it is first loaded. */
    openMeetups: Meetup[] | null;
}

const initialState: MeetupsState = { openMeetups: null };

const isMeetupWritten = isAnyOf(
    api.endpoints.createMeetup.matchFulfilled,
    api.endpoints.updateMeetup.matchFulfilled,
    api.endpoints.cancelMeetup.matchFulfilled,
    api.endpoints.setMeetupOutcome.matchFulfilled,
    api.endpoints.armSafetyTimer.matchFulfilled,
    api.endpoints.disarmSafetyTimer.matchFulfilled,
);

function replaceMeetup(meetups: Meetup[], meetup: Meetup): boolean {
    const index = meetups.findIndex(({ id }) => id === meetup.id);
    if (index >= 0) {
        meetups[index] = meetup;
    }
    return index >= 0;
}

const meetupsSlice = createSlice({
    name: "meetups",
    initialState,
    reducers: {
        openMeetupsLoaded(state, action: PayloadAction<Meetup[]>) {
            state.openMeetups = action.payload;
        },
    },
    // While openMeetups is null, a response belongs to a session that has ended.
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addMatcher(
                api.endpoints.getMeetup.matchFulfilled,
                ({ openMeetups }, { payload }) => {
                    replaceMeetup(openMeetups ?? [], payload);
                },
            )
            .addMatcher(isMeetupWritten, ({ openMeetups }, { payload }) => {
                if (openMeetups && !replaceMeetup(openMeetups, payload)) {
                    openMeetups.push(payload);
                }
            }),
});

export const { openMeetupsLoaded } = meetupsSlice.actions;

export const meetupsReducer = persistSlice(meetupsSlice.reducer, {
    key: "meetups",
    version: 1,
    schema: z.object({ openMeetups: z.array(meetupSchema).nullable() }),
});

const noMeetups: Meetup[] = [];

export const selectOpenMeetups = (state: RootState) =>
    state.meetups.openMeetups ?? noMeetups;

export const selectHasArmedTimer = (state: RootState) =>
    selectOpenMeetups(state).some(({ timer }) => timer?.state === "armed");
