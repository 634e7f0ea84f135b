import type { Locale } from "@/api/generated";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import type { SpeechRecognitionService } from "@/services/speechRecognition/SpeechRecognitionService";
import { useEffect, useEffectEvent, useState } from "react";

export type VoiceProblem =
    "denied" | "downloadRequired" | "unavailable" | "failed";

/** Checks support first, so a phone that cannot listen is never asked for its microphone. */
async function findVoiceProblem(
    recognition: SpeechRecognitionService,
    locale: Locale,
): Promise<VoiceProblem | undefined> {
    try {
        const availability = await recognition.getAvailability(locale);
        if (availability !== "available") {
            return availability;
        }
        return (await recognition.requestPermission()) === "granted"
            ? undefined
            : "denied";
    } catch {
        return "failed";
    }
}

/** Returns true once the phone can listen on the device. */
export function useVoiceAccess(
    onProblem: (problem: VoiceProblem) => void,
): boolean {
    const { speechRecognition } = useServices();
    const { locale } = useTranslation();
    const [isReady, setIsReady] = useState(false);
    const handleResult = useEffectEvent((problem: VoiceProblem | undefined) =>
        problem ? onProblem(problem) : setIsReady(true),
    );
    useEffect(() => {
        void findVoiceProblem(speechRecognition, locale).then(handleResult);
    }, [speechRecognition, locale]);
    return isReady;
}
