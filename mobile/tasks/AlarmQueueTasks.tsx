import { useAlarmPosition } from "./alarm/useAlarmPosition";
import { useAlarmQueue } from "./alarm/useAlarmQueue";
import { useUnsentAlarmReminder } from "./alarm/useUnsentAlarmReminder";

/** Runs outside the error boundary and the navigation, so an alarm is still sent after a screen has crashed. */
export function AlarmQueueTasks() {
    useAlarmPosition();
    useAlarmQueue();
    useUnsentAlarmReminder();
    return null;
}
