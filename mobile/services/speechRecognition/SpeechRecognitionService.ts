import type { Locale } from "@/api/generated";
import type { PermissionResult } from "../types";

export type RecognitionAvailability =
    "available" | "downloadRequired" | "unavailable";

export interface RecognitionOptions {
    locale: Locale;
    /** Closes the microphone. */
    signal: AbortSignal;
    onPartialText: (text: string) => void;
}

/** Recognises speech on the device. It never falls back to a network service. */
export interface SpeechRecognitionService {
    getAvailability(locale: Locale): Promise<RecognitionAvailability>;
    /** Asks the system for the offline speech pack. The download may finish after the promise resolves. */
    requestLanguageDownload(locale: Locale): Promise<void>;
    requestPermission(): Promise<PermissionResult>;
    /** Listens until the speaker pauses. Resolves with "" after silence or an abort, and rejects on a failure. */
    recognizeUtterance(options: RecognitionOptions): Promise<string>;
}
