import type { PushService } from "./PushService";

export const nativePush: PushService = {};
