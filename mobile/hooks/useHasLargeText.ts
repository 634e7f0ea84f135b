import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

/** In points at the default text size. A 390 pt phone falls below it from 140% text. */
const minRowWidth = 280;

function subscribeToDimensions(onChange: () => void) {
    const subscription = Dimensions.addEventListener("change", onChange);
    return () => subscription.remove();
}

function getHasLargeText(): boolean {
    const { width, fontScale } = Dimensions.get("window");
    return width / fontScale < minRowWidth;
}

/**
 * Returns true when the text size leaves no room for a text and a button in one row.
 * Every Text calls it, so unlike `useWindowDimensions` it re-renders only when the result changes.
 */
export function useHasLargeText(): boolean {
    return useSyncExternalStore(subscribeToDimensions, getHasLargeText);
}
