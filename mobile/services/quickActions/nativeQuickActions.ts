import type { QuickActionService } from "./QuickActionService";

export const nativeQuickActions: QuickActionService = {};
