import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type AccountRoutes = {
    Welcome: undefined;
    Verification: undefined;
    Settings: undefined;
    DeleteAccount: undefined;
};

export function renderAccountScreens(stage: AccountStage) {
    return (
        stage === "signedOut" && (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )
    );
}
