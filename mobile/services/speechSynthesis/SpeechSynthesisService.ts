export type SpeechSynthesisService = object;
