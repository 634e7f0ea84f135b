import type { SmsComposerService } from "./SmsComposerService";

export const nativeSmsComposer: SmsComposerService = {};
