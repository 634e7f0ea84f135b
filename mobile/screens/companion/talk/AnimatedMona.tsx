import {
    BackHair,
    drawingSize,
    Eyebrows,
    Eyes,
    Face,
    OpenMouth,
    Shoulders,
    Smile,
} from "@/components/MonaAvatar/MonaParts";
import { createThemedStyles, radii } from "@/theme";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";
import { useMonaMotion } from "./useMonaMotion";
import type { SpokenWord } from "./useSpeaking";
import type { TalkPhase } from "./useVoiceTalk";

/** Offsets of the pivots below the drawing's centre, in drawing units. */
const pivots = { neck: 40, eyes: -3, upperLip: 18 };

interface AnimatedMonaProps {
    size: number;
    phase: TalkPhase;
    spokenWord: SpokenWord | undefined;
}

/** Each part is its own layer and moves by a transform, so no frame redraws an SVG. */
export function AnimatedMona({ size, phase, spokenWord }: AnimatedMonaProps) {
    const styles = useStyles();
    const { mouth, breath, blink, tilt, gaze, browLift, attention } =
        useMonaMotion(phase, spokenWord);
    const unit = size / drawingSize;

    const ringStyle = useAnimatedStyle(() => ({
        opacity: 0.07 + 0.09 * attention.get(),
        transform: [
            {
                scale:
                    1.05 +
                    0.05 * attention.get() * breath.get() +
                    0.015 * mouth.get(),
            },
        ],
    }));
    const shouldersStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - breath.get()) * 1.6 * unit }],
    }));
    const headStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: (pivots.neck + 1 - breath.get()) * unit },
            { rotate: `${tilt.get()}deg` },
            { translateY: -pivots.neck * unit },
        ],
    }));
    const eyebrowsStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: -browLift.get() * unit }],
    }));
    const eyesStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: gaze.get() * unit },
            { translateY: (pivots.eyes - gaze.get()) * unit },
            { scaleY: 1 - 0.9 * blink.get() },
            { translateY: -pivots.eyes * unit },
        ],
    }));
    const smileStyle = useAnimatedStyle(() => ({
        opacity: mouth.get() < 0.2 ? 1 : 0,
    }));
    const mouthStyle = useAnimatedStyle(() => ({
        opacity: mouth.get() < 0.2 ? 0 : 1,
        transform: [
            { translateY: pivots.upperLip * unit },
            { scaleY: 0.2 + 0.8 * mouth.get() },
            { translateY: -pivots.upperLip * unit },
        ],
    }));

    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Animated.View style={[styles.disc, ringStyle]} />
            <View style={[styles.disc, styles.backdrop]} />
            <View style={styles.portrait}>
                <Layer style={headStyle}>
                    <BackHair />
                </Layer>
                <Layer style={shouldersStyle}>
                    <Shoulders />
                </Layer>
                <Animated.View style={[StyleSheet.absoluteFill, headStyle]}>
                    <Layer>
                        <Face />
                    </Layer>
                    <Layer style={eyebrowsStyle}>
                        <Eyebrows />
                    </Layer>
                    <Layer style={eyesStyle}>
                        <Eyes />
                    </Layer>
                    <Layer style={smileStyle}>
                        <Smile />
                    </Layer>
                    <Layer style={mouthStyle}>
                        <OpenMouth />
                    </Layer>
                </Animated.View>
            </View>
        </View>
    );
}

interface LayerProps {
    style?: ComponentProps<typeof Animated.View>["style"];
    children: ReactNode;
}

function Layer({ style, children }: LayerProps) {
    return (
        <Animated.View style={[StyleSheet.absoluteFill, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${drawingSize} ${drawingSize}`}
            >
                {children}
            </Svg>
        </Animated.View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    disc: {
        position: "absolute",
        inset: 0,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
    backdrop: { opacity: 0.1 },
    portrait: { flex: 1, borderRadius: radii.pill, overflow: "hidden" },
}));
