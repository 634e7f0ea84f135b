import { useAlarmUpdates } from "./alarm/useAlarmUpdates";
import { useEntryPoints } from "./alarm/useEntryPoints";

export function AlarmTasks() {
    useAlarmUpdates();
    useEntryPoints();
    return null;
}
