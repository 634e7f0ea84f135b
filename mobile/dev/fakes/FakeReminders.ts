import type {
    Reminder,
    ReminderService,
} from "@/services/reminders/ReminderService";
import type { PermissionResult } from "@/services/types";

export class FakeReminders implements ReminderService {
    permission: PermissionResult = "granted";
    readonly remindersById = new Map<string, Reminder>();

    requestPermission = async () => this.permission;

    async scheduleReminder(reminder: Reminder): Promise<void> {
        this.remindersById.set(reminder.id, reminder);
    }

    async cancelReminder(id: string): Promise<void> {
        this.remindersById.delete(id);
    }
}
