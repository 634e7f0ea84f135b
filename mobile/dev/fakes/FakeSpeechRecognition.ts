import type {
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
    isSupported = true;
    private utterance: Utterance | undefined;

    get isListening(): boolean {
        return this.utterance !== undefined;
    }

    isAvailable = async () => this.isSupported;
    requestPermission = async () => this.permission;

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
