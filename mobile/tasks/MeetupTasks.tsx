export function MeetupTasks() {
    return null;
}
