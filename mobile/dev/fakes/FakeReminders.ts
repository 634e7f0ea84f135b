import type {
    Reminder,
    ReminderService,
} from "@/services/reminders/ReminderService";

export class FakeReminders implements ReminderService {
    readonly remindersById = new Map<string, Reminder>();

    async scheduleReminder(reminder: Reminder): Promise<void> {
        this.remindersById.set(reminder.id, reminder);
    }

    async cancelReminder(id: string): Promise<void> {
        this.remindersById.delete(id);
    }
}
