import { useServices } from "@/services/ServicesContext";
import { type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Frame } from "./photoLayout";

const dragDelayMs = 300;

const timing = { duration: 180 };

interface DraggableTileProps {
    frame: Frame;
    onDrop: (translationX: number, translationY: number) => void;
    children: ReactNode;
}

/** Follows the finger after a long press, and glides to `frame` whenever that changes. */
export function DraggableTile({ frame, onDrop, children }: DraggableTileProps) {
    const { haptics } = useServices();
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);
    const isDragging = useSharedValue(false);
    const playLiftFeedback = () => haptics.playFeedback("impact");

    const dragGesture = Gesture.Pan()
        .activateAfterLongPress(dragDelayMs)
        .onStart(() => {
            isDragging.set(true);
            scheduleOnRN(playLiftFeedback);
        })
        .onUpdate(({ translationX, translationY }) => {
            offsetX.set(translationX);
            offsetY.set(translationY);
        })
        .onEnd(({ translationX, translationY }, isCompleted) => {
            if (isCompleted) {
                scheduleOnRN(onDrop, translationX, translationY);
            }
        })
        .onFinalize(() => {
            isDragging.set(false);
            offsetX.set(withTiming(0, timing));
            offsetY.set(withTiming(0, timing));
        });

    const frameStyle = useAnimatedStyle(() => ({
        left: withTiming(frame.left, timing),
        top: withTiming(frame.top, timing),
        width: withTiming(frame.width, timing),
        height: withTiming(frame.height, timing),
    }));
    const dragStyle = useAnimatedStyle(() => ({
        zIndex: isDragging.get() ? 2 : 1,
        transform: [
            { translateX: offsetX.get() },
            { translateY: offsetY.get() },
            { scale: isDragging.get() ? 1.04 : 1 },
        ],
    }));

    return (
        <GestureDetector gesture={dragGesture}>
            <Animated.View style={[styles.tile, frameStyle, dragStyle]}>
                {children}
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ tile: { position: "absolute" } });
