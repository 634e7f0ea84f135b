export type Unsubscribe = () => void;

/** "blocked" means that the system no longer asks, so only the settings app can grant the permission. */
export type PermissionResult = "granted" | "denied" | "blocked";
