import { useColors } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    type SharedValue,
    useAnimatedProps,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const strokeWidth = 7;

interface ProgressRingProps {
    size: number;
    /** From 0 to 1. */
    progress: SharedValue<number>;
    children: ReactNode;
}

export function ProgressRing({ size, progress, children }: ProgressRingProps) {
    const colors = useColors();
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circle = {
        cx: size / 2,
        cy: size / 2,
        r: radius,
        strokeWidth,
        fill: "none",
    };
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - progress.get()),
    }));
    return (
        <View style={[styles.container, { width: size, height: size }]}>
            <View aria-hidden style={styles.ring}>
                <Svg width={size} height={size}>
                    <Circle
                        {...circle}
                        stroke={colors.dangerText}
                        opacity={0.18}
                    />
                    <AnimatedCircle
                        {...circle}
                        stroke={colors.dangerText}
                        strokeDasharray={[circumference, circumference]}
                        animatedProps={animatedProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
    },
    ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
