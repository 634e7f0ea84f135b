/** A local notification. Its text appears on the lock screen. */
export interface Reminder {
    /** Scheduling an ID again replaces the earlier reminder. */
    id: string;
    title: string;
    body: string;
    /** Milliseconds since the epoch. Omit it to show the reminder at once. */
    dueAt?: number;
    /** Without it, iOS neither sounds nor vibrates. */
    hasSound?: boolean;
    /** Buttons, each of which opens the app. */
    actions?: { id: string; title: string }[];
}

/** Reminders need the permission that PushService requests. */
export interface ReminderService {
    scheduleReminder(reminder: Reminder): Promise<void>;
    /** Cancels a scheduled reminder and dismisses a shown one. */
    cancelReminder(id: string): Promise<void>;
}
