import {
    createContext,
    type ReactNode,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import { AccessibilityInfo } from "react-native";
import { getToastDurationMs } from "./getToastDurationMs";

interface CurrentToast {
    message: string;
    dismiss: () => void;
}

export const CurrentToastContext = createContext<CurrentToast | undefined>(
    undefined,
);

const ShowToastContext = createContext<(message: string) => void>(() => {
    throw new Error("useToast requires a ToastProvider ancestor");
});

/** Returns `showToast`, for the brief confirmation of an action whose screen has moved on. */
export function useToast(): (message: string) => void {
    return useContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
    // A new object for each call, so that repeating a message restarts the timer and announces it again.
    const [toast, setToast] = useState<CurrentToast>();
    const showToast = useCallback(
        (message: string) =>
            setToast({ message, dismiss: () => setToast(undefined) }),
        [],
    );

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            toast.dismiss,
            getToastDurationMs(toast.message),
        );
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ShowToastContext value={showToast}>
            <CurrentToastContext value={toast}>{children}</CurrentToastContext>
        </ShowToastContext>
    );
}
