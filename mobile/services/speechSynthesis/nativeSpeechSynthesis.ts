import * as Speech from "expo-speech";
import type { SpeechSynthesisService } from "./SpeechSynthesisService";

/** An Android phone without a working speech engine calls no callback at all. */
const startTimeoutMs = 5000;

export const nativeSpeechSynthesis: SpeechSynthesisService = {
    speakText: (text, { locale, signal, onWord }) =>
        new Promise((resolve) => {
            let isCancelled = false;
            const startTimer = setTimeout(cancelSpeech, startTimeoutMs);

            function finishSpeech() {
                clearTimeout(startTimer);
                signal.removeEventListener("abort", cancelSpeech);
                resolve();
            }

            function cancelSpeech() {
                isCancelled = true;
                void Speech.stop();
                finishSpeech();
            }

            signal.addEventListener("abort", cancelSpeech);
            Speech.speak(text, {
                // Android reads the whole value as a language code, so it must have no region.
                language: locale,
                // Android queues text while its engine starts, and a stop does not clear that queue.
                onStart: () => {
                    clearTimeout(startTimer);
                    if (isCancelled) {
                        void Speech.stop();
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
