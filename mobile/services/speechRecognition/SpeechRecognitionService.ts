export type SpeechRecognitionService = object;
