import { View } from "react-native";
import Svg from "react-native-svg";
import {
    BackHair,
    drawingSize,
    Eyebrows,
    Eyes,
    Face,
    Shoulders,
    Smile,
} from "./MonaParts";

/** Part of the drawing and the same in every palette, because her dark hair needs a light background. */
const frameColor = "#A5D8D5";

interface MonaAvatarProps {
    size?: number;
    /** Pass false for the bare portrait, without the circle around it. */
    isFramed?: boolean;
}

/** Decorative: Mona's still portrait. */
export function MonaAvatar({ size = 40, isFramed = true }: MonaAvatarProps) {
    return (
        <View
            aria-hidden
            style={
                isFramed && {
                    borderRadius: size / 2,
                    overflow: "hidden",
                    backgroundColor: frameColor,
                }
            }
        >
            <Svg
                width={size}
                height={size}
                viewBox={
                    isFramed
                        ? "20 16 160 160"
                        : `0 0 ${drawingSize} ${drawingSize}`
                }
            >
                <BackHair />
                <Shoulders />
                <Face />
                <Eyebrows />
                <Eyes />
                <Smile />
            </Svg>
        </View>
    );
}
