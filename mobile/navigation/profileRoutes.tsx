import { ProfileEditScreen } from "@/screens/profile/ProfileEditScreen";
import { ProfileSetupScreen } from "@/screens/profile/ProfileSetupScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type ProfileRoutes = { ProfileSetup: undefined; ProfileEdit: undefined };

export function renderProfileScreens(stage: AccountStage) {
    return (
        <>
            {stage === "profileSetup" && (
                <Stack.Screen
                    name="ProfileSetup"
                    component={ProfileSetupScreen}
                />
            )}
            {stage === "active" && (
                <Stack.Screen
                    name="ProfileEdit"
                    component={ProfileEditScreen}
                />
            )}
        </>
    );
}
