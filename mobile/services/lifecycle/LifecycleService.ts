import type { Unsubscribe } from "../types";

export interface LifecycleService {
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
