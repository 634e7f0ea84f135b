import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { useEffect, useEffectEvent, useState } from "react";

/** A Bluetooth speaker plays on briefly after the voice reports its end. */
const echoDelayMs = 250;
/** A recogniser gives up after a few seconds of silence, so this is roughly two minutes. */
const maxSilentAttemptCount = 30;

interface ListeningOptions {
    isEnabled: boolean;
    onUtterance: (text: string) => void;
    /** Receives the words heard so far when listening stops in the middle of an utterance. */
    onAbort: (partialText: string) => void;
    onLongSilence: () => void;
    onFailure: () => void;
}

/** Keeps the microphone open for one utterance while `isEnabled`, and returns the words heard so far. */
export function useListening({
    isEnabled,
    ...handlers
}: ListeningOptions): string {
    const { speechRecognition } = useServices();
    const { locale } = useTranslation();
    const [partialText, setPartialText] = useState("");
    const getHandlers = useEffectEvent(() => handlers);

    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        const controller = new AbortController();
        const { signal } = controller;
        let unsentText = "";

        async function recognizeSpeech() {
            for (
                let attemptCount = 0;
                attemptCount < maxSilentAttemptCount;
                attemptCount++
            ) {
                const text = await speechRecognition.recognizeUtterance({
                    locale,
                    signal,
                    onPartialText(heardText) {
                        unsentText = heardText;
                        setPartialText(heardText);
                    },
                });
                if (signal.aborted) {
                    return;
                }
                if (text !== "") {
                    unsentText = "";
                    getHandlers().onUtterance(text);
                    return;
                }
            }
            getHandlers().onLongSilence();
        }

        const timer = setTimeout(
            () => recognizeSpeech().catch(() => getHandlers().onFailure()),
            echoDelayMs,
        );
        return () => {
            clearTimeout(timer);
            controller.abort();
            setPartialText("");
            if (unsentText !== "") {
                getHandlers().onAbort(unsentText);
            }
        };
    }, [isEnabled, locale, speechRecognition]);

    return isEnabled ? partialText : "";
}
