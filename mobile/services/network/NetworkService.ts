import type { Unsubscribe } from "../types";

export interface NetworkService {
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
