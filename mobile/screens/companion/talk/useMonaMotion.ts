import { useEffect } from "react";
import {
    cancelAnimation,
    Easing,
    type SharedValue,
    useSharedValue,
    withDelay,
    withRepeat,
    withSequence,
    withTiming,
} from "react-native-reanimated";
import type { SpokenWord } from "./useSpeaking";
import type { TalkPhase } from "./useVoiceTalk";

const syllableMs = 190;
const vowelGroups = /[aeiouyäöü]+|\d/gi;
const wideVowels = /[aoä]/i;
const smooth = Easing.inOut(Easing.ease);

/** In degrees and drawing units. */
const poses: Record<
    TalkPhase,
    { tilt: number; gaze: number; browLift: number }
> = {
    starting: { tilt: 0, gaze: 0, browLift: 0 },
    muted: { tilt: 0, gaze: 0, browLift: 0 },
    listening: { tilt: 4, gaze: 0, browLift: 1.2 },
    thinking: { tilt: -3, gaze: 2.2, browLift: 2.2 },
    speaking: { tilt: -1, gaze: 0, browLift: 0.6 },
};

function createSyllable(openness: number) {
    return [
        withTiming(openness, { duration: syllableMs * 0.45 }),
        withTiming(0.25, { duration: syllableMs * 0.55 }),
    ];
}

/** The voice reports words but no amplitude, so each vowel group opens the mouth once. */
function createMouthAnimation(word: SpokenWord | undefined) {
    if (!word) {
        return withRepeat(
            withSequence(...[0.9, 0.55, 0.75].flatMap(createSyllable)),
            -1,
        );
    }
    const vowels = word.text.match(vowelGroups) ?? [];
    return withSequence(
        ...vowels.flatMap((vowel) =>
            createSyllable(wideVowels.test(vowel) ? 1 : 0.65),
        ),
        withTiming(0, { duration: syllableMs }),
    );
}

const createBreath = () =>
    withRepeat(withTiming(1, { duration: 2200, easing: smooth }), -1, true);

const createBlinks = () =>
    withRepeat(
        withSequence(
            ...[2600, 4300, 1700].flatMap((delayMs) => [
                withDelay(delayMs, withTiming(1, { duration: 70 })),
                withTiming(0, { duration: 120 }),
            ]),
        ),
        -1,
    );

function useLoop(
    createAnimation: () => number,
    isEnabled: boolean,
): SharedValue<number> {
    const value = useSharedValue(0);
    useEffect(() => {
        value.set(
            isEnabled ? withSequence(withTiming(0), createAnimation()) : 0,
        );
        return () => cancelAnimation(value);
    }, [createAnimation, isEnabled, value]);
    return value;
}

function useEasedValue(target: number): SharedValue<number> {
    const value = useSharedValue(target);
    useEffect(
        () => value.set(withTiming(target, { duration: 550, easing: smooth })),
        [target, value],
    );
    return value;
}

/** Reanimated skips each of these animations under Reduce Motion. */
export function useMonaMotion(phase: TalkPhase, word: SpokenWord | undefined) {
    const mouth = useSharedValue(0);
    useEffect(
        () =>
            mouth.set(
                phase === "speaking"
                    ? createMouthAnimation(word)
                    : withTiming(0, { duration: 120 }),
            ),
        [mouth, phase, word],
    );
    const isVisible = phase !== "starting";
    return {
        mouth,
        breath: useLoop(createBreath, isVisible),
        blink: useLoop(createBlinks, isVisible),
        tilt: useEasedValue(poses[phase].tilt),
        gaze: useEasedValue(poses[phase].gaze),
        browLift: useEasedValue(poses[phase].browLift),
        attention: useEasedValue(phase === "listening" ? 1 : 0),
    };
}
