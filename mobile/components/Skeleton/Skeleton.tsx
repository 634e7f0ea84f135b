import { useTranslation } from "@/localization/useTranslation";
import { radii, spacing, useColors } from "@/theme";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const pulseAnimation = {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
} as const;

/** The loading state of a screen: one pulsing block for each entry of `heights`. */
export function Skeleton({ heights }: { heights: number[] }) {
    return (
        <SkeletonGroup>
            {heights.map((height, index) => (
                <SkeletonBlock key={index} height={height} />
            ))}
        </SkeletonGroup>
    );
}

interface SkeletonGroupProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** A loading state in the shape of its content, composed of `SkeletonBlock`s. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
    const { t } = useTranslation();
    const isMotionReduced = useReducedMotion();
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t("common.loading")}
            style={[
                { gap: spacing.md },
                style,
                !isMotionReduced && pulseAnimation,
            ]}
        >
            {children}
        </Animated.View>
    );
}

export function SkeletonBlock(
    shape: Pick<
        ViewStyle,
        "width" | "height" | "flexGrow" | "alignSelf" | "borderRadius"
    >,
) {
    const backgroundColor = useColors().divider;
    return (
        <View style={{ borderRadius: radii.card, backgroundColor, ...shape }} />
    );
}
