import * as Speech from "expo-speech";
import type { SpeechSynthesisService } from "./SpeechSynthesisService";

export const nativeSpeechSynthesis: SpeechSynthesisService = {
    speakText: (text, { locale, signal, onWord }) =>
        new Promise((resolve) => {
            const stopSpeech = () => void Speech.stop();
            const finishSpeech = () => {
                signal.removeEventListener("abort", stopSpeech);
                resolve();
            };
            signal.addEventListener("abort", stopSpeech);
            Speech.speak(text, {
                // Android reads the whole value as a language code, so it must have no region.
                language: locale,
                // Android queues text while its engine starts, and a stop does not clear that queue.
                onStart: () => {
                    if (signal.aborted) {
                        stopSpeech();
                    }
                },
                onBoundary: (word: { charIndex: number; charLength: number }) =>
                    onWord(word.charIndex, word.charIndex + word.charLength),
                onDone: finishSpeech,
                onStopped: finishSpeech,
                onError: finishSpeech,
            });
        }),
};
