export function DiscoverTasks() {
    return null;
}
