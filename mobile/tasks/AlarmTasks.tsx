import { useAlarmPosition } from "./alarm/useAlarmPosition";
import { useAlarmQueue } from "./alarm/useAlarmQueue";
import { useAlarmUpdates } from "./alarm/useAlarmUpdates";
import { useEntryPoints } from "./alarm/useEntryPoints";
import { useUnsentAlarmReminder } from "./alarm/useUnsentAlarmReminder";

export function AlarmTasks() {
    useAlarmPosition();
    useAlarmQueue();
    useUnsentAlarmReminder();
    useAlarmUpdates();
    useEntryPoints();
    return null;
}
