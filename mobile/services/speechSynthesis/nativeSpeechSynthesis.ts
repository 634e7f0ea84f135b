import type { SpeechSynthesisService } from "./SpeechSynthesisService";

export const nativeSpeechSynthesis: SpeechSynthesisService = {};
