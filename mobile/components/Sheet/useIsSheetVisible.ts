import { useCurrentRoute } from "@/navigation/useCurrentRoute";
import { NavigationRouteContext, useIsFocused } from "@react-navigation/native";
import { useContext } from "react";

const alarmRouteNames = ["Emergency", "AlarmStatus", "Alert"];

/** A screen's sheet shows only above that screen. Any other sheet shows everywhere but above an alarm. */
export function useIsSheetVisible(): boolean {
    const hasOwnerScreen = useContext(NavigationRouteContext) !== undefined;
    const isFocused = useIsFocused();
    const { name = "" } = useCurrentRoute();
    return hasOwnerScreen ? isFocused : !alarmRouteNames.includes(name);
}
