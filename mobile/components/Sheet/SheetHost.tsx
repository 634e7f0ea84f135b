import { PortalProvider } from "@gorhom/portal";
import {
    createContext,
    type ReactNode,
    useContext,
    useEffect,
    useReducer,
} from "react";
import { StyleSheet, View } from "react-native";

const SheetCountContext = createContext<(change: 1 | -1) => void>(() => {
    throw new Error("Sheet requires a SheetHost ancestor");
});

const IsSheetOpenContext = createContext(false);

export function useIsSheetOpen(): boolean {
    return useContext(IsSheetOpenContext);
}

/** Hides the screens from TalkBack while the caller is mounted. `aria-modal` does this on iOS only. */
export function useModalAccessibility(): void {
    const changeSheetCount = useContext(SheetCountContext);
    useEffect(() => {
        changeSheetCount(1);
        return () => changeSheetCount(-1);
    }, [changeSheetCount]);
}

/** Renders every open Sheet above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
    const [sheetCount, changeSheetCount] = useReducer(
        (count: number, change: 1 | -1) => count + change,
        0,
    );
    const isSheetOpen = sheetCount > 0;
    return (
        <SheetCountContext value={changeSheetCount}>
            <PortalProvider>
                <View
                    collapsable={false}
                    importantForAccessibility={
                        isSheetOpen ? "no-hide-descendants" : "auto"
                    }
                    style={styles.screens}
                >
                    <IsSheetOpenContext value={isSheetOpen}>
                        {children}
                    </IsSheetOpenContext>
                </View>
            </PortalProvider>
        </SheetCountContext>
    );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
