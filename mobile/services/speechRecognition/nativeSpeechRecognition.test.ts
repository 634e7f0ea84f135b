import { waitFor } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { nativeSpeechRecognition } from "./nativeSpeechRecognition";

jest.mock("expo-localization", () => ({
    getLocales: () => [{ languageCode: "de", languageTag: "de-AT" }],
}));
jest.mock("expo-speech-recognition", () => {
    const emitter = new (jest.requireActual("node:events").EventEmitter)();
    return {
        ExpoSpeechRecognitionModule: {
            emit: (name, event) => emitter.emit(name, event),
            addListener(name, listener) {
                emitter.on(name, listener);
                return { remove: () => emitter.off(name, listener) };
            },
            start: jest.fn(),
            abort: jest.fn(),
            supportsOnDeviceRecognition: jest.fn(),
            getSupportedLocales: jest.fn(),
            requestMicrophonePermissionsAsync: jest.fn(),
            setCategoryIOS: jest.fn(),
            androidTriggerOfflineModelDownload: jest.fn(),
        },
    };
});

const isAndroid = Platform.OS === "android";

beforeEach(() => {
    jest.clearAllMocks();
    recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
    recognizer.getSupportedLocales.mockResolvedValue({
        locales: ["de-DE", "de-AT", "en-US"],
        installedLocales: ["de-DE", "de-AT", "en-US"],
    });
});

function recognizeUtterance(signal = new AbortController().signal) {
    return nativeSpeechRecognition.recognizeUtterance({
        locale: "de",
        signal,
        onPartialText: () => {},
    });
}

const waitForStartCount = (count) =>
    waitFor(() => expect(recognizer.start).toHaveBeenCalledTimes(count));

test("recognises on the device, in the device's variant of the language", async () => {
    const recognition = recognizeUtterance();
    await waitForStartCount(1);

    recognizer.emit("result", { results: [{ transcript: " Servus" }] });
    recognizer.emit("end");

    expect(await recognition).toBe("Servus");
    expect(recognizer.start).toHaveBeenCalledWith(
        expect.objectContaining({
            lang: "de-AT",
            requiresOnDeviceRecognition: true,
        }),
    );
});

test("never starts without on-device support", async () => {
    recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

    await expect(recognizeUtterance()).rejects.toThrow(
        "no on-device recogniser",
    );
    expect(recognizer.start).not.toHaveBeenCalled();
});

test.each([
    [["en-US"], "unavailable"],
    [["de-DE", "en-US"], isAndroid ? "downloadRequired" : "unavailable"],
])(
    "with %j offered, a language that is not installed is %s",
    async (locales, expectedAvailability) => {
        recognizer.getSupportedLocales.mockResolvedValue({
            locales,
            installedLocales: ["en-US"],
        });

        expect(await nativeSpeechRecognition.getAvailability("de")).toBe(
            expectedAvailability,
        );
    },
);

test("downloads the device's variant of the language", async () => {
    await nativeSpeechRecognition.requestLanguageDownload("de");

    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
        locale: "de-AT",
    });
});

test("serves another language than the device's only on Android", async () => {
    expect(await nativeSpeechRecognition.getAvailability("en")).toBe(
        isAndroid ? "available" : "unavailable",
    );
});

test.each([
    ["no-speech", ""],
    ["audio-capture", "speech recognition failed: audio-capture"],
])("the error %s gives %j", async (error, expectedOutcome) => {
    const outcome = recognizeUtterance().catch(({ message }) => message);
    await waitForStartCount(1);

    recognizer.emit("error", { error });
    recognizer.emit("end");

    expect(await outcome).toBe(expectedOutcome);
});

test("the late end of an aborted recognition does not end the next one", async () => {
    const controller = new AbortController();
    const abortedRecognition = recognizeUtterance(controller.signal);
    await waitForStartCount(1);
    controller.abort();
    const nextRecognition = recognizeUtterance();

    recognizer.emit("end");
    await waitForStartCount(2);
    recognizer.emit("result", { results: [{ transcript: "Hallo" }] });
    recognizer.emit("end");

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect([await abortedRecognition, await nextRecognition]).toEqual([
        "",
        "Hallo",
    ]);
});

test("a permission that the system no longer asks for is blocked", async () => {
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({
        granted: false,
        canAskAgain: false,
    });

    expect(await nativeSpeechRecognition.requestPermission()).toBe("blocked");
});

test("a refusal without an end event rejects", async () => {
    const recognition = recognizeUtterance();
    await waitForStartCount(1);

    recognizer.emit("error", { error: "not-allowed" });

    await expect(recognition).rejects.toThrow("not-allowed");
});

test("a granted permission sets the audio category before Mona's greeting", async () => {
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({
        granted: true,
    });

    await nativeSpeechRecognition.requestPermission();

    expect(recognizer.setCategoryIOS).toHaveBeenCalledWith(
        expect.objectContaining({ category: "playAndRecord" }),
    );
});

test("the patched library logs no recognition result on Android", () => {
    const libraryDirectory = path.dirname(
        require.resolve("expo-speech-recognition/package.json"),
    );
    const source = readFileSync(
        path.join(
            libraryDirectory,
            "android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt",
        ),
        "utf8",
    );

    expect(source).not.toMatch(/log\(.*\$(resultsList|nonEmptyStrings)/);
});
