import type { Locale } from "@/api/generated";

export interface SpeechOptions {
    locale: Locale;
    /** Stops the voice at once. */
    signal: AbortSignal;
    /** Receives the offsets of each word as it starts. Some Android engines report none. */
    onWord: (startIndex: number, endIndex: number) => void;
}

export interface SpeechSynthesisService {
    /** Resolves when the voice has finished, was stopped or has failed: the captions carry the text either way. */
    speakText(text: string, options: SpeechOptions): Promise<void>;
}
