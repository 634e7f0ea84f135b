import { api } from "@/api/generated";
import type { Position } from "@/services/location/LocationService";
import type { PermissionResult } from "@/services/types";
import {
    combineReducers,
    createSlice,
    type PayloadAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";
import { trustedFriendsReducer } from "./trustedFriendsSlice";

const positionSchema = z.object({
    lat: z.number(),
    lng: z.number(),
    accuracyMeters: z.number().nullable(),
    measuredAt: z.number(),
});

const deviceAlarmSchema = z.object({
    /** Client-generated, until the server's answer replaces it after a merge. */
    id: z.string(),
    isTest: z.boolean(),
    /** When the hold completed, in milliseconds by the device's clock. */
    triggeredAt: z.number(),
    /** "queued" is "sending" after a failure or 3 s without a response. Only the server's answer leads to "sent". */
    phase: z.enum(["countdown", "sending", "queued", "sent"]),
    position: positionSchema.nullable().catch(null),
});

const queueSchema = z.object({
    /** The device's latest open alarm. While it is unsent, the sent one before it follows, which a cancellation restores. */
    alarms: z.array(deviceAlarmSchema),
    /** Alarms stopped while queued. The server may have received them, so it must still be told. */
    withdrawnIds: z.array(z.string()),
});

export type DeviceAlarm = z.infer<typeof deviceAlarmSchema>;

type StoredQueue = z.infer<typeof queueSchema>;

interface QueueState extends StoredQueue {
    /** Not persisted; null until checked. */
    locationPermission: PermissionResult | null;
}

const maxWithdrawnCount = 10;
/** The header does not show an open test, so a forgotten one must not keep sharing the position. */
const testTrackingDurationMs = 10 * 60_000;
const emptyQueue: QueueState = {
    alarms: [],
    withdrawnIds: [],
    locationPermission: null,
};

function removeAlarm(state: QueueState, id: string): void {
    state.alarms = state.alarms.filter((alarm) => alarm.id !== id);
}

const queueSlice = createSlice({
    name: "alarmQueue",
    initialState: emptyQueue,
    reducers: {
        alarmTriggered(
            state,
            {
                payload,
            }: PayloadAction<
                Pick<DeviceAlarm, "id" | "isTest" | "triggeredAt">
            >,
        ) {
            state.alarms.unshift({
                ...payload,
                phase: "countdown",
                position: null,
            });
        },
        countdownCancelled({ alarms }) {
            if (alarms[0]?.phase === "countdown") {
                alarms.shift();
            }
        },
        countdownFinished({ alarms: [alarm] }) {
            if (alarm?.phase === "countdown") {
                alarm.phase = "sending";
            }
        },
        alarmDelayed({ alarms: [alarm] }, action: PayloadAction<string>) {
            if (alarm?.id === action.payload && alarm.phase === "sending") {
                alarm.phase = "queued";
            }
        },
        alarmAccepted(
            state,
            { payload }: PayloadAction<{ requestId: string; alarmId: string }>,
        ) {
            const [alarm] = state.alarms;
            if (alarm?.id === payload.requestId) {
                state.alarms = [
                    { ...alarm, id: payload.alarmId, phase: "sent" },
                ];
            }
        },
        positionMeasured(
            state,
            { payload: position }: PayloadAction<Position>,
        ) {
            const [alarm] = state.alarms;
            if (
                !alarm ||
                position.measuredAt < (alarm.position?.measuredAt ?? 0)
            ) {
                return;
            }
            if (
                alarm.isTest &&
                alarm.phase === "sent" &&
                position.measuredAt > alarm.triggeredAt + testTrackingDurationMs
            ) {
                removeAlarm(state, alarm.id);
            } else {
                alarm.position = position;
            }
        },
        alarmWithdrawn(state, { payload: id }: PayloadAction<string>) {
            removeAlarm(state, id);
            state.withdrawnIds = [id, ...state.withdrawnIds].slice(
                0,
                maxWithdrawnCount,
            );
        },
        withdrawalConfirmed(state, action: PayloadAction<string>) {
            state.withdrawnIds = state.withdrawnIds.filter(
                (id) => id !== action.payload,
            );
        },
        /** The server has confirmed that the alarm is not open. */
        alarmClosed: (state, action: PayloadAction<string>) =>
            removeAlarm(state, action.payload),
        locationPermissionChecked(
            state,
            action: PayloadAction<PermissionResult>,
        ) {
            state.locationPermission = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => emptyQueue)
            .addMatcher(
                api.endpoints.getAlarm.matchFulfilled,
                (state, { payload }) => {
                    if (payload.state === "resolved" || payload.isExpired) {
                        removeAlarm(state, payload.id);
                    }
                },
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
    withdrawalConfirmed,
    alarmClosed,
    locationPermissionChecked,
} = queueSlice.actions;

export const alarmReducer = combineReducers({
    queue: persistSlice(queueSlice.reducer, {
        key: "alarm",
        version: 1,
        schema: queueSchema,
    }),
    friends: trustedFriendsReducer,
});

/** The latest open alarm that was raised on this device. */
export const selectDeviceAlarm = (state: RootState): DeviceAlarm | undefined =>
    state.alarm.queue.alarms[0];

export const selectLocationPermission = (state: RootState) =>
    state.alarm.queue.locationPermission;

export const selectWithdrawnAlarmIds = (state: RootState) =>
    state.alarm.queue.withdrawnIds;

export function selectHasUnsentAlarm(state: RootState): boolean {
    const alarm = selectDeviceAlarm(state);
    return alarm !== undefined && alarm.phase !== "sent";
}
