import { AlarmDetailScreen } from "@/screens/alarm/AlarmDetailScreen";
import { AlarmStatusScreen } from "@/screens/alarm/AlarmStatusScreen";
import { AlertScreen } from "@/screens/alarm/AlertScreen";
import { EmergencyScreen } from "@/screens/alarm/EmergencyScreen";
import { AddFriendScreen } from "@/screens/friends/AddFriendScreen";
import { ConnectFriendScreen } from "@/screens/friends/ConnectFriendScreen";
import { ContactListScreen } from "@/screens/friends/ContactListScreen";
import { TrustedFriendsScreen } from "@/screens/friends/TrustedFriendsScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type AlarmRoutes = {
    Emergency: undefined;
    AlarmStatus: undefined;
    AlarmDetail: { alarmId: string };
    Alert: { alertId: string };
    TrustedFriends: undefined;
    ContactList: undefined;
    AddFriend: { name: string; phone: string } | undefined;
    ConnectFriend: { token: string };
};

/** The emergency screens exist in every stage, so they stay open when the session expires. */
export function renderAlarmScreens(stage: AccountStage) {
    return (
        <>
            <Stack.Group screenOptions={{ animation: "fade" }}>
                <Stack.Screen name="Emergency" component={EmergencyScreen} />
                <Stack.Screen
                    name="AlarmStatus"
                    component={AlarmStatusScreen}
                    options={{ gestureEnabled: false }}
                />
            </Stack.Group>
            <Stack.Screen
                name="Alert"
                component={AlertScreen}
                getId={({ params }) => params.alertId}
            />
            <Stack.Screen
                name="ConnectFriend"
                component={ConnectFriendScreen}
                getId={({ params }) => params.token}
            />
            {stage !== "signedOut" && (
                <>
                    <Stack.Screen
                        name="AlarmDetail"
                        component={AlarmDetailScreen}
                    />
                    <Stack.Screen
                        name="TrustedFriends"
                        component={TrustedFriendsScreen}
                    />
                    <Stack.Screen
                        name="ContactList"
                        component={ContactListScreen}
                    />
                    <Stack.Screen
                        name="AddFriend"
                        component={AddFriendScreen}
                    />
                </>
            )}
        </>
    );
}
