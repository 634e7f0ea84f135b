import * as Speech from "expo-speech";
import { nativeSpeechSynthesis } from "./nativeSpeechSynthesis";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSpeech() {
    jest.clearAllMocks();
    const controller = new AbortController();
    const onWord = jest.fn();
    const speech = nativeSpeechSynthesis.speakText("Hallo du", {
        locale: "de",
        signal: controller.signal,
        onWord,
    });
    return {
        speech,
        controller,
        onWord,
        options: Speech.speak.mock.calls[0][1],
    };
}

test("speaks in the locale's language and reports word offsets", () => {
    const { options, onWord } = startSpeech();

    options.onBoundary({ charIndex: 6, charLength: 2 });

    expect(options.language).toBe("de");
    expect(onWord).toHaveBeenCalledWith(6, 8);
});

test.each(["onDone", "onStopped", "onError"])(
    "resolves on %s, after which an abort stops no other speech",
    async (callbackName) => {
        const { speech, options, controller } = startSpeech();

        options[callbackName]();
        await speech;
        controller.abort();

        expect(Speech.stop).not.toHaveBeenCalled();
    },
);

test("an abort stops the voice, also if the engine starts only afterwards", () => {
    const { controller, options } = startSpeech();

    controller.abort();
    options.onStart();

    expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test("resolves when the engine has not started within 5 seconds", async () => {
    const { speech } = startSpeech();

    jest.advanceTimersByTime(5000);

    await expect(speech).resolves.toBeUndefined();
});

test("a sentence that has started may take longer than the start timeout", () => {
    startSpeech().options.onStart();

    jest.advanceTimersByTime(60_000);

    expect(Speech.stop).not.toHaveBeenCalled();
});
