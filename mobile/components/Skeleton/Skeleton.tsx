import { useTranslation } from "@/localization/useTranslation";
import { radii, spacing, useColors } from "@/theme";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const pulseAnimation = {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
} as const;

/** The loading state of a screen: one pulsing block for each entry of `heights`. */
export function Skeleton({ heights }: { heights: number[] }) {
    const { t } = useTranslation();
    const backgroundColor = useColors().divider;
    const isMotionReduced = useReducedMotion();
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t("common.loading")}
            style={[{ gap: spacing.md }, !isMotionReduced && pulseAnimation]}
        >
            {heights.map((height, index) => (
                <View
                    key={index}
                    style={{
                        height,
                        borderRadius: radii.card,
                        backgroundColor,
                    }}
                />
            ))}
        </Animated.View>
    );
}
