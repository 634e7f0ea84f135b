export function AlarmTasks() {
    return null;
}
