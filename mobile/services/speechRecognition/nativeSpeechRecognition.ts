import type { Locale } from "@/api/generated";
import { getLocales } from "expo-localization";
import {
    type ExpoSpeechRecognitionErrorCode,
    ExpoSpeechRecognitionModule as recognizer,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import { toPermissionResult } from "../toPermissionResult";
import type {
    RecognitionOptions,
    SpeechRecognitionService,
} from "./SpeechRecognitionService";

const defaultLanguageTags = { de: "de-DE", en: "en-US" };
const silenceErrors: ExpoSpeechRecognitionErrorCode[] = [
    "no-speech",
    "speech-timeout",
    "aborted",
];

/** Returns the installed language that serves `locale`. Android reports none before version 13. */
async function findLanguageTag(locale: Locale): Promise<string | undefined> {
    const [deviceLocale] = getLocales();
    // iOS reports on-device support for the device's language alone, and ignores
    // requiresOnDeviceRecognition for a language that lacks it.
    const isSupportUnknown =
        Platform.OS === "ios" && deviceLocale.languageCode !== locale;
    if (isSupportUnknown || !recognizer.supportsOnDeviceRecognition()) {
        return undefined;
    }
    const { installedLocales } = await recognizer.getSupportedLocales({});
    return [
        deviceLocale.languageTag,
        defaultLanguageTags[locale],
        ...installedLocales,
    ].find(
        (tag) => tag.startsWith(`${locale}-`) && installedLocales.includes(tag),
    );
}

function runRecognition(
    languageTag: string,
    { signal, onPartialText }: RecognitionOptions,
): Promise<string> {
    return new Promise((resolve, reject) => {
        let transcript = "";
        let errorCode: ExpoSpeechRecognitionErrorCode | undefined;
        const abortRecognition = () => recognizer.abort();
        const subscriptions = [
            recognizer.addListener("result", ({ results }) => {
                transcript = results[0]?.transcript.trim() || transcript;
                onPartialText(transcript);
            }),
            recognizer.addListener("error", ({ error }) => {
                errorCode = silenceErrors.includes(error) ? errorCode : error;
                // iOS sends no "end" when it cannot create its recogniser.
                if (error === "not-allowed") {
                    finishRecognition();
                }
            }),
            recognizer.addListener("end", finishRecognition),
        ];

        function finishRecognition() {
            subscriptions.forEach((subscription) => subscription.remove());
            signal.removeEventListener("abort", abortRecognition);
            if (signal.aborted) {
                resolve("");
            } else if (errorCode && !transcript) {
                reject(new Error(`speech recognition failed: ${errorCode}`));
            } else {
                resolve(transcript);
            }
        }

        signal.addEventListener("abort", abortRecognition);
        recognizer.start({
            lang: languageTag,
            requiresOnDeviceRecognition: true,
            interimResults: true,
            addsPunctuation: true,
            maxAlternatives: 1,
            // Detection needs words such as "rape" unmasked.
            androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
            // The default mode, "measurement", stays active afterwards and makes Mona's voice very quiet.
            iosCategory: {
                category: "playAndRecord",
                categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
                mode: "default",
            },
        });
    });
}

/** The recogniser's events name no session, so each one waits for the "end" of the one before. */
let previousRecognition: Promise<unknown> = Promise.resolve();

export const nativeSpeechRecognition: SpeechRecognitionService = {
    isAvailable: async (locale) =>
        (await findLanguageTag(locale)) !== undefined,
    // Only the microphone: iOS's separate speech permission authorises recognition on Apple's servers.
    requestPermission: async () =>
        toPermissionResult(
            await recognizer.requestMicrophonePermissionsAsync(),
        ),
    recognizeUtterance(options) {
        const recognition = previousRecognition.then(async () => {
            const languageTag = await findLanguageTag(options.locale);
            if (languageTag === undefined) {
                throw new Error(
                    `no on-device recogniser for locale ${options.locale}`,
                );
            }
            return options.signal.aborted
                ? ""
                : runRecognition(languageTag, options);
        });
        previousRecognition = recognition.catch(() => undefined);
        return recognition;
    },
};
