import type { PermissionResult } from "../types";

/** One number of a contact, as the address book spells it. */
export interface ContactNumber {
    id: string;
    name: string;
    phone: string;
}

export interface ContactService {
    getPermission(): Promise<PermissionResult>;
    requestPermission(): Promise<PermissionResult>;
    /** Rejects without permission. */
    listNumbers(): Promise<ContactNumber[]>;
}
