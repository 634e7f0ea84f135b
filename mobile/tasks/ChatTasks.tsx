export function ChatTasks() {
    return null;
}
