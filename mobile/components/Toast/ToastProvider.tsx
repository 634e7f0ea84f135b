import { Text } from "@/components/Text/Text";
import { createThemedStyles, radii, spacing } from "@/theme";
import {
    createContext,
    type ReactNode,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const minDurationMs = 4000;
const readingMsPerCharacter = 100;
const tabBarClearance = 80;

const ToastContext = createContext<(message: string) => void>(() => {
    throw new Error("useToast requires a ToastProvider ancestor");
});

/** Returns `showToast`, for the brief confirmation of an action whose screen has moved on. */
export function useToast(): (message: string) => void {
    return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    // An object, so that repeating a message restarts the timer and announces it again.
    const [toast, setToast] = useState<{ message: string }>();
    const showToast = useCallback(
        (message: string) => setToast({ message }),
        [],
    );

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            () => setToast(undefined),
            Math.max(
                minDurationMs,
                toast.message.length * readingMsPerCharacter,
            ),
        );
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            <KeyboardStickyView
                offset={{ opened: insets.bottom }}
                style={[
                    styles.anchor,
                    { bottom: insets.bottom + tabBarClearance },
                ]}
            >
                {toast && (
                    <Animated.View
                        entering={FadeInDown.duration(180)}
                        exiting={FadeOut}
                        style={styles.toast}
                    >
                        <Text variant="label" color="background">
                            {toast.message}
                        </Text>
                    </Animated.View>
                )}
            </KeyboardStickyView>
        </ToastContext>
    );
}

const useStyles = createThemedStyles((colors) => ({
    anchor: {
        position: "absolute",
        left: spacing.page,
        right: spacing.page,
        pointerEvents: "none",
    },
    toast: {
        padding: spacing.lg,
        borderRadius: radii.input,
        backgroundColor: colors.text,
    },
}));
