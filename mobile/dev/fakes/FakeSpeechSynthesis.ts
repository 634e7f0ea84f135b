import type {
    SpeechOptions,
    SpeechSynthesisService,
} from "@/services/speechSynthesis/SpeechSynthesisService";

/** A silent voice that reports its words at the pace of speech. */
export class FakeSpeechSynthesis implements SpeechSynthesisService {
    readonly spokenTexts: string[] = [];
    isSpeaking = false;
    wordDurationMs = 280;
    /** The voice stays on this word until it is stopped. */
    heldWord: string | undefined;

    speakText(text: string, { signal, onWord }: SpeechOptions): Promise<void> {
        this.spokenTexts.push(text);
        this.isSpeaking = true;
        const words = [...text.matchAll(/\S+/g)];
        return new Promise((resolve) => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            const finishSpeech = () => {
                clearTimeout(timer);
                signal.removeEventListener("abort", finishSpeech);
                this.isSpeaking = false;
                resolve();
            };
            const speakNextWord = () => {
                const word = words.shift();
                if (!word) {
                    finishSpeech();
                    return;
                }
                onWord(word.index, word.index + word[0].length);
                if (word[0] !== this.heldWord) {
                    timer = setTimeout(speakNextWord, this.wordDurationMs);
                }
            };
            signal.addEventListener("abort", finishSpeech);
            speakNextWord();
        });
    }
}
