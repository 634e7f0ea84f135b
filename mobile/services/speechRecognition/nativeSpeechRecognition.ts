import type { SpeechRecognitionService } from "./SpeechRecognitionService";

export const nativeSpeechRecognition: SpeechRecognitionService = {};
