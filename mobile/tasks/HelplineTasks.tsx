export function HelplineTasks() {
    return null;
}
