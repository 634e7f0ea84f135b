export type ContactService = object;
