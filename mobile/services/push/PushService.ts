import type { PushDevice } from "@/api/generated";
import type { PermissionResult, Unsubscribe } from "../types";

/** A tap on a push or on a local reminder. */
export interface NotificationTap {
    /** For a reminder, the ID under which it was scheduled. */
    id: string;
    /** For a push, the unvalidated `data` of its payload. */
    data: unknown;
    /** The action of a reminder, if the tap was on its button. */
    actionId?: string;
}

/** The names under which Android's settings list the notification channels. */
export type ChannelNames = Record<"default" | "alarm", string>;

/** The receiving side of push. Only the server sends. */
export interface PushService {
    /** Sets how notifications appear. Android shows its permission dialog only after this call. */
    configurePresentation(channelNames: ChannelNames): Promise<void>;
    /** Never shows a dialog. "denied" includes a permission that has not been requested yet. */
    getPermission(): Promise<PermissionResult>;
    requestPermission(): Promise<PermissionResult>;
    /** Registers with the platform's push transport. Rejects when the device has none. */
    register(): Promise<PushDevice>;
    subscribeToTokenChanges(
        listener: (device: PushDevice) => void,
    ): Unsubscribe;
    /** Also delivers, once, the tap that launched the app. */
    subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}
