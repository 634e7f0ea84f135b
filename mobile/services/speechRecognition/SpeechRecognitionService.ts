import type { Locale } from "@/api/generated";
import type { PermissionResult } from "../types";

export interface RecognitionOptions {
    locale: Locale;
    /** Closes the microphone. */
    signal: AbortSignal;
    onPartialText: (text: string) => void;
}

/** Recognises speech on the device. It never falls back to a network service. */
export interface SpeechRecognitionService {
    isAvailable(locale: Locale): Promise<boolean>;
    requestPermission(): Promise<PermissionResult>;
    /** Listens until the speaker pauses. Resolves with "" after silence or an abort, and rejects on a failure. */
    recognizeUtterance(options: RecognitionOptions): Promise<string>;
}
