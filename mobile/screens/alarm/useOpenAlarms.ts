import { api, type OpenAlarm, type OpenAlert } from "@/api/generated";
import { selectDeviceAlarm, selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { shallowEqual } from "react-redux";

interface OpenAlarms {
    /** This device's alarm. Without one, or instead of a sent test: a missed safety timer or another device's alarm. */
    ownAlarm?: OpenAlarm;
    isUnsent: boolean;
    receivedAlerts: OpenAlert[];
}

/** Reads the list that AlarmTasks keeps current, and sends no request itself. */
export function useOpenAlarms(): OpenAlarms {
    const { currentData } = api.endpoints.listOpenAlarms.useQueryState();
    const isUnsent = useAppSelector(selectHasUnsentAlarm);
    const deviceAlarm = useAppSelector((state): OpenAlarm | undefined => {
        const alarm = selectDeviceAlarm(state);
        return (
            alarm && { id: alarm.id, kind: alarm.isTest ? "test" : "manual" }
        );
    }, shallowEqual);
    const isDeviceAlarmFirst = isUnsent || deviceAlarm?.kind === "manual";
    return {
        ownAlarm: isDeviceAlarmFirst
            ? deviceAlarm
            : (currentData?.sent[0] ?? deviceAlarm),
        isUnsent,
        receivedAlerts: currentData?.received ?? [],
    };
}
