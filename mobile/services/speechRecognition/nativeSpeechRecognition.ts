import type { Locale } from "@/api/generated";
import { getLocales } from "expo-localization";
import {
    type ExpoSpeechRecognitionErrorCode,
    ExpoSpeechRecognitionModule as recognizer,
    type SetCategoryOptions,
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
/** The default mode, "measurement", stays active afterwards and makes Mona's voice very quiet. */
const iosCategory: SetCategoryOptions = {
    category: "playAndRecord",
    categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
    mode: "default",
};

/** Returns the installed and the offered language that serve `locale`. Android reports none before version 13. */
async function findLanguageTags(
    locale: Locale,
): Promise<{ installedTag?: string; offeredTag?: string }> {
    const [deviceLocale] = getLocales();
    // iOS reports on-device support for the device's language alone, and ignores
    // requiresOnDeviceRecognition for a language that lacks it.
    const isSupportUnknown =
        Platform.OS === "ios" && deviceLocale.languageCode !== locale;
    if (isSupportUnknown || !recognizer.supportsOnDeviceRecognition()) {
        return {};
    }
    const findTag = (tags: string[]) =>
        [deviceLocale.languageTag, defaultLanguageTags[locale], ...tags].find(
            (tag) => tag.startsWith(`${locale}-`) && tags.includes(tag),
        );
    const { installedLocales, locales } = await recognizer.getSupportedLocales(
        {},
    );
    return {
        installedTag: findTag(installedLocales),
        offeredTag: findTag(locales),
    };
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
            iosCategory,
        });
    });
}

/** The recogniser's events name no session, so each one waits for the "end" of the one before. */
let previousRecognition: Promise<unknown> = Promise.resolve();

export const nativeSpeechRecognition: SpeechRecognitionService = {
    async getAvailability(locale) {
        const { installedTag, offeredTag } = await findLanguageTags(locale);
        if (installedTag) {
            return "available";
        }
        return offeredTag && Platform.OS === "android"
            ? "downloadRequired"
            : "unavailable";
    },
    async requestLanguageDownload(locale) {
        const { offeredTag = defaultLanguageTags[locale] } =
            await findLanguageTags(locale);
        await recognizer.androidTriggerOfflineModelDownload({
            locale: offeredTag,
        });
    },
    // Only the microphone: iOS's separate speech permission authorises recognition on Apple's servers.
    async requestPermission() {
        const permission = await recognizer.requestMicrophonePermissionsAsync();
        if (permission.granted) {
            // Otherwise an iPhone's silent switch would mute the greeting, but none of the replies.
            recognizer.setCategoryIOS(iosCategory);
        }
        return toPermissionResult(permission);
    },
    recognizeUtterance(options) {
        const recognition = previousRecognition.then(async () => {
            const { installedTag } = await findLanguageTags(options.locale);
            if (installedTag === undefined) {
                throw new Error(
                    `no on-device recogniser for locale ${options.locale}`,
                );
            }
            return options.signal.aborted
                ? ""
                : runRecognition(installedTag, options);
        });
        previousRecognition = recognition.catch(() => undefined);
        return recognition;
    },
};
