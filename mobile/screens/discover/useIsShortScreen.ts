import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** In points at the default text size. */
const minFullCardHeight = 700;

/** Returns true when a card must omit details to keep its buttons in view. */
export function useIsShortScreen(): boolean {
    const { height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    return (height - top - bottom) / fontScale < minFullCardHeight;
}
