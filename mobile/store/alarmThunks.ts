import { isPermanentError } from "@/api/errors";
import { type AlarmLocationInput, api } from "@/api/generated";
import type { Position } from "@/services/location/LocationService";
import {
    alarmAccepted,
    alarmDelayed,
    alarmTriggered,
    alarmWithdrawn,
    selectDeviceAlarm,
    withdrawalConfirmed,
} from "./alarmSlice";
import type { AppThunk } from "./createStore";

const untracked = { track: false };

const formatDeviceTime = (time: number) => new Date(time).toISOString();

function toLocationInput(position: Position): AlarmLocationInput {
    return { ...position, measuredAt: formatDeviceTime(position.measuredAt) };
}

/** Stores the alarm and starts its countdown. An unsent alarm is kept, unless it is a test and the new one is real. */
export const triggerAlarm =
    (isTest: boolean): AppThunk =>
    (dispatch, getState, { generateId }) => {
        const previous = selectDeviceAlarm(getState());
        if (previous && previous.phase !== "sent") {
            if (isTest || !previous.isTest) {
                return;
            }
            dispatch(alarmWithdrawn(previous.id));
        }
        dispatch(
            alarmTriggered({
                id: generateId(),
                isTest,
                triggeredAt: Date.now(),
            }),
        );
    };

/** Makes one attempt with the best position known so far. No error removes the alarm from the queue. */
export const sendQueuedAlarm =
    (): AppThunk<Promise<void>> => async (dispatch, getState) => {
        const alarm = selectDeviceAlarm(getState());
        if (alarm?.phase !== "sending" && alarm?.phase !== "queued") {
            return;
        }
        const alarmInput = {
            id: alarm.id,
            isTest: alarm.isTest,
            triggeredAt: formatDeviceTime(alarm.triggeredAt),
            sentAt: formatDeviceTime(Date.now()),
            location: alarm.position && toLocationInput(alarm.position),
        };
        const { data } = await dispatch(
            api.endpoints.createAlarm.initiate({ alarmInput }, untracked),
        );
        // A captive portal can answer 200 with a body of its own.
        if (!data?.id) {
            dispatch(alarmDelayed(alarm.id));
            return;
        }
        dispatch(
            api.util.upsertQueryEntries([
                { endpointName: "getAlarm", arg: { id: data.id }, value: data },
            ]),
        );
        dispatch(alarmAccepted({ requestId: alarm.id, alarmId: data.id }));
    };

/** Returns the measurement time of the position that the server now has. */
export const uploadAlarmPosition =
    (uploadedMeasuredAt: number): AppThunk<Promise<number>> =>
    async (dispatch, getState) => {
        const alarm = selectDeviceAlarm(getState());
        if (
            !alarm?.position ||
            alarm.position.measuredAt <= uploadedMeasuredAt
        ) {
            return uploadedMeasuredAt;
        }
        const alarmLocationUpdate = {
            sentAt: formatDeviceTime(Date.now()),
            location: toLocationInput(alarm.position),
        };
        const { error } = await dispatch(
            api.endpoints.updateAlarmLocation.initiate(
                { id: alarm.id, alarmLocationUpdate },
                untracked,
            ),
        );
        if (isPermanentError(error)) {
            // Reading the alarm closes it on this device if it has ended.
            dispatch(api.util.invalidateTags(["Alarms"]));
        }
        return error ? uploadedMeasuredAt : alarm.position.measuredAt;
    };

/** Ends the alarm if one of its attempts did arrive. A 404 means that none did. */
export const sendWithdrawal =
    (id: string): AppThunk<Promise<void>> =>
    async (dispatch) => {
        const { error } = await dispatch(
            api.endpoints.withdrawAlarm.initiate({ id }, untracked),
        );
        if (!error || isPermanentError(error)) {
            dispatch(withdrawalConfirmed(id));
        }
    };
