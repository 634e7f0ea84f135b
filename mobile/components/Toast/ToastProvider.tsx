import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles, radii, spacing } from "@/theme";
import {
    createContext,
    type ReactNode,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const toastDurationMs = 4000;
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
    // An object, so that repeating a message restarts the timer.
    const [toast, setToast] = useState<{ message: string }>();
    const showToast = useCallback(
        (message: string) => setToast({ message }),
        [],
    );
    useAnnouncement(toast?.message);

    useEffect(() => {
        if (!toast) {
            return;
        }
        const timer = setTimeout(() => setToast(undefined), toastDurationMs);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <Animated.View
                    entering={FadeInDown.duration(180)}
                    exiting={FadeOut}
                    style={[
                        styles.toast,
                        { bottom: insets.bottom + tabBarClearance },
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
