import type { Unsubscribe } from "../types";

/** The one entry in the menu of the app's home-screen icon. */
export interface QuickActionService {
    setEmergencyAction(title: string): void;
    /** Reports each use of the action, including the one that launched the app. */
    subscribe(listener: () => void): Unsubscribe;
}
