import { useWindowDimensions } from "react-native";

/** In points at the default text size. A 390 pt phone falls below it from 140% text. */
const minRowWidth = 280;

/** Returns true when the text size leaves no room for a text and a button in one row. */
export function useHasLargeText(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < minRowWidth;
}
