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

        async function recognizeSpeech() {
            for (
                let attemptCount = 0;
                attemptCount < maxSilentAttemptCount;
                attemptCount++
            ) {
                const text = await speechRecognition.recognizeUtterance({
                    locale,
                    signal,
                    onPartialText: setPartialText,
                });
                if (signal.aborted) {
                    return;
                }
                if (text !== "") {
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
        };
    }, [isEnabled, locale, speechRecognition]);

    return isEnabled ? partialText : "";
}
