import type { ScannerService } from "./ScannerService";

export const nativeScanner: ScannerService = {};
