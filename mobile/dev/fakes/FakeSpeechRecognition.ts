import type { Locale } from "@/api/generated";
import type {
    RecognitionAvailability,
    RecognitionOptions,
    SpeechRecognitionService,
} from "@/services/speechRecognition/SpeechRecognitionService";
import type { PermissionResult } from "@/services/types";

interface Utterance {
    onPartialText: (text: string) => void;
    resolve: (text: string) => void;
    reject: (error: Error) => void;
}

/** Hears only what a test or the console passes to `sayText`. */
export class FakeSpeechRecognition implements SpeechRecognitionService {
    permission: PermissionResult = "granted";
    availability: RecognitionAvailability = "available";
    readonly requestedLanguages: Locale[] = [];
    private utterance: Utterance | undefined;

    get isListening(): boolean {
        return this.utterance !== undefined;
    }

    getAvailability = async () => this.availability;
    requestPermission = async () => this.permission;

    async requestLanguageDownload(locale: Locale): Promise<void> {
        this.requestedLanguages.push(locale);
    }

    recognizeUtterance({
        signal,
        onPartialText,
    }: RecognitionOptions): Promise<string> {
        return new Promise((resolve, reject) => {
            const utterance = { onPartialText, resolve, reject };
            this.utterance = utterance;
            signal.addEventListener("abort", () => {
                if (this.utterance === utterance) {
                    this.sayText("");
                }
            });
        });
    }

    sayPartialText(text: string): void {
        this.utterance?.onPartialText(text);
    }

    sayText(text: string): void {
        this.utterance?.resolve(text);
        this.utterance = undefined;
    }

    failRecognition(): void {
        this.utterance?.reject(new Error("fake recognition failed"));
        this.utterance = undefined;
    }
}
