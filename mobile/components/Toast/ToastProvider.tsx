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
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const minDurationMs = 4000;
const readingMsPerCharacter = 100;
/** Below the header, a toast covers neither Emergency nor a footer, and no keyboard covers it. */
const headerClearance = 72;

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
            {toast && (
                <Animated.View
                    entering={FadeInUp.duration(180)}
                    exiting={FadeOut}
                    style={[
                        styles.toast,
                        { top: insets.top + headerClearance },
                    ]}
                >
                    <Text variant="label" color="background">
                        {toast.message}
                    </Text>
                </Animated.View>
            )}
        </ToastContext>
    );
}

const useStyles = createThemedStyles((colors) => ({
    toast: {
        position: "absolute",
        left: spacing.page,
        right: spacing.page,
        padding: spacing.lg,
        borderRadius: radii.input,
        backgroundColor: colors.text,
        pointerEvents: "none",
    },
}));
