export type SmsComposerService = object;
