import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Decision } from "./useDecisions";

const decisionOffset = 110;
const exitDurationMs = 220;
/** A flick counts as the distance that it would cover in this time. */
const flickProjectionSeconds = 0.08;

/** Moves a card with the finger, and off the screen before `onDecide`. A card decides once. */
export function useCardSwipe(
    canLike: boolean,
    onDecide: (decision: Decision) => void,
) {
    const { width } = useWindowDimensions();
    const offset = useSharedValue(0);
    const isExiting = useSharedValue(false);

    function startExit(decision: Decision) {
        "worklet";
        if (isExiting.get()) {
            return;
        }
        isExiting.set(true);
        const exitOffset = (decision === "like" ? 1.3 : -1.3) * width;
        offset.set(
            withTiming(exitOffset, { duration: exitDurationMs }, () =>
                scheduleOnRN(onDecide, decision),
            ),
        );
    }

    const gesture = Gesture.Pan()
        .withTestId("card-swipe")
        .activeOffsetX([-16, 16])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => {
            if (!isExiting.get()) {
                offset.set(canLike ? translationX : Math.min(translationX, 0));
            }
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const projectedOffset =
                translationX + velocityX * flickProjectionSeconds;
            const isLike = projectedOffset > decisionOffset && translationX > 0;
            const isPass =
                projectedOffset < -decisionOffset && translationX < 0;
            if (isCompleted && (isPass || (isLike && canLike))) {
                startExit(isPass ? "pass" : "like");
            } else if (!isExiting.get()) {
                offset.set(withSpring(0));
            }
        });

    const cardStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: offset.get() },
            { rotate: `${(offset.get() / width) * 10}deg` },
        ],
    }));
    const likeStampStyle = useAnimatedStyle(() => ({
        opacity: interpolate(
            offset.get(),
            [0, decisionOffset],
            [0, 1],
            "clamp",
        ),
    }));
    const passStampStyle = useAnimatedStyle(() => ({
        opacity: interpolate(
            -offset.get(),
            [0, decisionOffset],
            [0, 1],
            "clamp",
        ),
    }));

    return { gesture, cardStyle, likeStampStyle, passStampStyle, startExit };
}
