import type { PermissionResult } from "../types";

/** A local notification. Its text appears on the lock screen. */
export interface Reminder {
    /** Scheduling an ID again replaces the earlier reminder. */
    id: string;
    title: string;
    body: string;
    /** Milliseconds since the epoch. Omit it to show the reminder at once. */
    dueAt?: number;
}

export interface ReminderService {
    requestPermission(): Promise<PermissionResult>;
    scheduleReminder(reminder: Reminder): Promise<void>;
    /** Cancels a scheduled reminder and dismisses a shown one. */
    cancelReminder(id: string): Promise<void>;
}
