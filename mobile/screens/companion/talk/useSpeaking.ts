import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { useEffect, useState } from "react";
import { findSentence } from "./findSentence";

interface SpeakingOptions {
    isEnabled: boolean;
    /** Changes when `text` belongs to another reply. */
    turnIndex: number;
    text: string;
    isTextComplete: boolean;
    /** The member has already read the text of the first render. */
    skipsInitialText: boolean;
}

export interface SpokenWord {
    text: string;
    endIndex: number;
}

interface Progress {
    turnIndex: number;
    /** Where the sentence that is being spoken, or is next, begins. */
    sentenceIndex: number;
    word?: SpokenWord;
}

/** Speaks a growing text sentence by sentence, each as soon as it is complete. */
export function useSpeaking({
    isEnabled,
    turnIndex,
    text,
    isTextComplete,
    skipsInitialText,
}: SpeakingOptions) {
    const { speechSynthesis } = useServices();
    const { locale } = useTranslation();
    const [storedProgress, setProgress] = useState<Progress>({
        turnIndex,
        sentenceIndex: skipsInitialText ? Infinity : 0,
    });
    const { sentenceIndex, word }: Progress =
        storedProgress.turnIndex === turnIndex
            ? storedProgress
            : { turnIndex, sentenceIndex: 0 };
    // Trimmed, so that whitespace which arrives later does not restart the sentence.
    const sentence = findSentence(text, sentenceIndex, isTextComplete).trim();
    const sentenceStart =
        sentence === "" ? sentenceIndex : text.indexOf(sentence, sentenceIndex);

    useEffect(() => {
        if (!isEnabled || sentence === "") {
            return;
        }
        const controller = new AbortController();
        const updateProgress = (progress: Omit<Progress, "turnIndex">) => {
            if (!controller.signal.aborted) {
                setProgress({ turnIndex, ...progress });
            }
        };
        void speechSynthesis
            .speakText(sentence, {
                locale,
                signal: controller.signal,
                onWord: (startIndex, endIndex) =>
                    updateProgress({
                        sentenceIndex,
                        word: {
                            text: sentence.slice(startIndex, endIndex),
                            endIndex: sentenceStart + endIndex,
                        },
                    }),
            })
            .then(() =>
                updateProgress({
                    sentenceIndex: sentenceStart + sentence.length,
                }),
            );
        return () => controller.abort();
    }, [
        isEnabled,
        locale,
        sentence,
        sentenceIndex,
        sentenceStart,
        speechSynthesis,
        turnIndex,
    ]);

    return {
        isSpeaking: sentence !== "",
        word,
        spokenLength: word?.endIndex ?? sentenceIndex,
        skipText: () => setProgress({ turnIndex, sentenceIndex: Infinity }),
    };
}
