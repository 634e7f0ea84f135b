import type { ContactService } from "./ContactService";

export const nativeContacts: ContactService = {};
