export type FileShareService = object;
