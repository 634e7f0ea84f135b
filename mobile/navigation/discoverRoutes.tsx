import type { DiscoverCard } from "@/api/generated";
import { MemberProfileScreen } from "@/screens/discover/MemberProfileScreen";
import { PreferencesScreen } from "@/screens/discover/PreferencesScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type DiscoverRoutes = {
    /** With `card`, the profile offers Like and Pass. */
    MemberProfile: { userId: string; card?: DiscoverCard };
    DiscoverFilters: undefined;
};

export function renderDiscoverScreens(stage: AccountStage) {
    return (
        stage === "active" && (
            <>
                <Stack.Screen
                    name="MemberProfile"
                    component={MemberProfileScreen}
                />
                <Stack.Screen
                    name="DiscoverFilters"
                    component={PreferencesScreen}
                />
            </>
        )
    );
}
