export function PushTasks() {
    return null;
}
