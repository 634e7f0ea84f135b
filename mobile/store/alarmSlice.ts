import { api, type TrustedFriend } from "@/api/generated";
import {
    combineReducers,
    createSlice,
    type PayloadAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";

const positionSchema = z.object({
    lat: z.number(),
    lng: z.number(),
    accuracyMeters: z.number().nullable(),
    measuredAt: z.number(),
});

const deviceAlarmSchema = z.object({
    /** The client-generated ID. The server accepts it for the alarm even after a merge. */
    id: z.string(),
    isTest: z.boolean(),
    /** When the hold completed, in milliseconds by the device's clock. */
    triggeredAt: z.number(),
    /** "queued" is "sending" after a failure or 3 s without a response. Only the server's answer leads to "sent". */
    phase: z.enum(["countdown", "sending", "queued", "sent"]),
    position: positionSchema.nullable().catch(null),
});

const queueSchema = z.object({
    /** The latest alarm raised on this device, until it is cancelled or ended. */
    current: deviceAlarmSchema.nullable(),
    /** Alarms stopped while queued. The server may have received them, so it must still be told. */
    withdrawnIds: z.array(z.string()),
});

export type DeviceAlarm = z.infer<typeof deviceAlarmSchema>;

const maxWithdrawnCount = 10;
const emptyQueue: z.infer<typeof queueSchema> = {
    current: null,
    withdrawnIds: [],
};

const queueSlice = createSlice({
    name: "alarmQueue",
    initialState: emptyQueue,
    reducers: {
        alarmTriggered(
            state,
            action: PayloadAction<
                Pick<DeviceAlarm, "id" | "isTest" | "triggeredAt">
            >,
        ) {
            state.current = {
                ...action.payload,
                phase: "countdown",
                position: null,
            };
        },
        countdownCancelled(state) {
            if (state.current?.phase === "countdown") {
                state.current = null;
            }
        },
        countdownFinished(state) {
            if (state.current?.phase === "countdown") {
                state.current.phase = "sending";
            }
        },
        alarmDelayed(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id && state.current.phase === "sending") {
                state.current.phase = "queued";
            }
        },
        alarmAccepted(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id) {
                state.current.phase = "sent";
            }
        },
        positionMeasured(
            { current },
            { payload }: PayloadAction<z.infer<typeof positionSchema>>,
        ) {
            if (
                current &&
                payload.measuredAt > (current.position?.measuredAt ?? 0)
            ) {
                current.position = payload;
            }
        },
        alarmWithdrawn(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id) {
                state.current = null;
            }
            state.withdrawnIds = [...state.withdrawnIds, id].slice(
                -maxWithdrawnCount,
            );
        },
        /** The server has confirmed that the alarm is not open. */
        alarmClosed(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id) {
                state.current = null;
            }
            state.withdrawnIds = state.withdrawnIds.filter(
                (withdrawnId) => withdrawnId !== id,
            );
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountDataCleared, () => emptyQueue),
});

const friendSchema = z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    status: z.enum(["sms", "connectionPending", "connected", "optedOut"]),
    pendingMemberName: z.string().optional(),
}) satisfies z.ZodType<TrustedFriend>;

/** null until the first response. */
const unknownFriends: { items: TrustedFriend[] | null } = { items: null };

/** The friends are stored so that "Text them from my phone" works offline and after the session has expired. */
const friendsSlice = createSlice({
    name: "trustedFriends",
    initialState: unknownFriends,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => unknownFriends)
            .addMatcher(
                api.endpoints.listTrustedFriends.matchFulfilled,
                (_state, action) => ({ items: action.payload }),
            ),
});

export const {
    alarmTriggered,
    countdownCancelled,
    countdownFinished,
    alarmDelayed,
    alarmAccepted,
    positionMeasured,
    alarmWithdrawn,
    alarmClosed,
} = queueSlice.actions;

export const alarmReducer = combineReducers({
    queue: persistSlice(queueSlice.reducer, {
        key: "alarm",
        version: 1,
        schema: queueSchema,
    }),
    friends: persistSlice(friendsSlice.reducer, {
        key: "trustedFriends",
        version: 1,
        schema: z.object({ items: z.array(friendSchema).nullable() }),
    }),
});

export const selectDeviceAlarm = (state: RootState) =>
    state.alarm.queue.current;

export const selectWithdrawnAlarmIds = (state: RootState) =>
    state.alarm.queue.withdrawnIds;

export function selectHasUnsentAlarm(state: RootState): boolean {
    const alarm = selectDeviceAlarm(state);
    return alarm !== null && alarm.phase !== "sent";
}

export const selectStoredFriends = (state: RootState) =>
    state.alarm.friends.items;
