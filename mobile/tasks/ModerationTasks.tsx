export function ModerationTasks() {
    return null;
}
