export function ProfileTasks() {
    return null;
}
