import { useColors } from "@/theme";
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

interface MonaAvatarProps {
    size?: number;
    /** Pass false for the bare portrait, without the circle around it. */
    isFramed?: boolean;
}

/** Decorative: Mona's still portrait. */
export function MonaAvatar({ size = 40, isFramed = true }: MonaAvatarProps) {
    const backgroundColor = useColors().primaryContainer;
    return (
        <View
            aria-hidden
            style={
                isFramed && {
                    borderRadius: size / 2,
                    overflow: "hidden",
                    backgroundColor,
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
