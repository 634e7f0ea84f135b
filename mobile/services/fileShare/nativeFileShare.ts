import type { FileShareService } from "./FileShareService";

export const nativeFileShare: FileShareService = {};
