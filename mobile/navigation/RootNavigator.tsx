import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useReducedMotion } from "react-native-reanimated";
import { renderAccountScreens } from "./accountRoutes";
import { renderAlarmScreens } from "./alarmRoutes";
import { renderChatScreens } from "./chatRoutes";
import { renderCompanionScreens } from "./companionRoutes";
import { renderDiscoverScreens } from "./discoverRoutes";
import { renderMeetupScreens } from "./meetupRoutes";
import { renderModerationScreens } from "./moderationRoutes";
import { renderProfileScreens } from "./profileRoutes";
import { renderSafetyScreens } from "./safetyRoutes";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";
import { renderVenueScreens } from "./venueRoutes";

/**
 * Each area registers the screens that exist in the current account stage. The first
 * registered screen is the entry of that stage, so the areas that own an entry come first.
 */
export function RootNavigator() {
    const stage = useAppSelector(selectAccountStage);
    const isMotionReduced = useReducedMotion();
    return (
        <Stack.Navigator
            screenOptions={{
                headerShown: false,
                cardStyle: { flex: 1 },
                animation: isMotionReduced ? "fade" : undefined,
            }}
        >
            {stage === "active" && (
                <Stack.Screen name="Tabs" component={TabNavigator} />
            )}
            {renderModerationScreens(stage)}
            {renderProfileScreens(stage)}
            {renderAccountScreens(stage)}
            {renderDiscoverScreens(stage)}
            {renderChatScreens(stage)}
            {renderAlarmScreens(stage)}
            {renderSafetyScreens(stage)}
            {renderCompanionScreens(stage)}
            {renderVenueScreens(stage)}
            {renderMeetupScreens(stage)}
        </Stack.Navigator>
    );
}
