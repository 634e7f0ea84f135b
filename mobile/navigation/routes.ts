import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { AccountRoutes } from "./accountRoutes";
import type { AlarmRoutes } from "./alarmRoutes";
import type { ChatRoutes } from "./chatRoutes";
import type { CompanionRoutes } from "./companionRoutes";
import type { DiscoverRoutes } from "./discoverRoutes";
import type { MeetupRoutes } from "./meetupRoutes";
import type { ModerationRoutes } from "./moderationRoutes";
import type { ProfileRoutes } from "./profileRoutes";
import type { SafetyRoutes } from "./safetyRoutes";
import type { VenueRoutes } from "./venueRoutes";

export type TabParams = {
    Companion: undefined;
    Discover: undefined;
    Chats: undefined;
    Venues: undefined;
    Safety: undefined;
};

export type RootStackParams = {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRoutes &
    ProfileRoutes &
    ModerationRoutes &
    DiscoverRoutes &
    ChatRoutes &
    AlarmRoutes &
    SafetyRoutes &
    CompanionRoutes &
    VenueRoutes &
    MeetupRoutes;

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
    RootStackParams,
    Name
>;

// Types useNavigation() throughout the app.
declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParams {}
    }
}
