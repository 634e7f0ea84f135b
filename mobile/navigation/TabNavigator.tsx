import { ChatsScreen } from "@/screens/chat/ChatsScreen";
import { useUnreadChatCount } from "@/screens/chat/useUnreadChatCount";
import { CompanionScreen } from "@/screens/companion/CompanionScreen";
import { DiscoverScreen } from "@/screens/discover/DiscoverScreen";
import { SafetyScreen } from "@/screens/safety/SafetyScreen";
import { VenuesScreen } from "@/screens/venues/VenuesScreen";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
    const unreadChatCount = useUnreadChatCount();
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tabs.Screen name="Companion" component={CompanionScreen} />
            <Tabs.Screen name="Discover" component={DiscoverScreen} />
            <Tabs.Screen
                name="Chats"
                component={ChatsScreen}
                options={{ tabBarBadge: unreadChatCount }}
            />
            <Tabs.Screen name="Venues" component={VenuesScreen} />
            <Tabs.Screen name="Safety" component={SafetyScreen} />
        </Tabs.Navigator>
    );
}
