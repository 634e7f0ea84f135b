import { DateOfBirthScreen } from "@/screens/onboarding/DateOfBirthScreen";
import { DisclaimerScreen } from "@/screens/onboarding/DisclaimerScreen";
import { SignInCodeScreen } from "@/screens/onboarding/SignInCodeScreen";
import { SignInEmailScreen } from "@/screens/onboarding/SignInEmailScreen";
import { UnderageScreen } from "@/screens/onboarding/UnderageScreen";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { DeleteAccountScreen } from "@/screens/settings/DeleteAccountScreen";
import type { PolicyName } from "@/screens/settings/policies";
import { PolicyScreen } from "@/screens/settings/PolicyScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { VisibilityScreen } from "@/screens/settings/VisibilityScreen";
import { VerificationScreen } from "@/screens/verification/VerificationScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type AccountRoutes = {
    Welcome: undefined;
    SignInEmail: undefined;
    SignInCode: { email: string };
    DateOfBirth: undefined;
    Disclaimer: { dateOfBirth: string };
    Underage: undefined;
    Verification: undefined;
    Settings: undefined;
    Visibility: undefined;
    Policy: { name: PolicyName };
    DeleteAccount: undefined;
};

export function renderAccountScreens(stage: AccountStage) {
    return (
        // The key closes these screens when the stage changes, so that the new stage's entry shows.
        <Stack.Group navigationKey={stage}>
            {stage === "signedOut" && (
                <>
                    <Stack.Screen name="Welcome" component={WelcomeScreen} />
                    <Stack.Screen
                        name="SignInEmail"
                        component={SignInEmailScreen}
                    />
                    <Stack.Screen
                        name="SignInCode"
                        component={SignInCodeScreen}
                    />
                </>
            )}
            {stage === "onboarding" && (
                <>
                    <Stack.Screen
                        name="DateOfBirth"
                        component={DateOfBirthScreen}
                    />
                    <Stack.Screen
                        name="Disclaimer"
                        component={DisclaimerScreen}
                    />
                </>
            )}
            {stage === "underage" && (
                <Stack.Screen name="Underage" component={UnderageScreen} />
            )}
            {stage === "active" && (
                <>
                    <Stack.Screen
                        name="Verification"
                        component={VerificationScreen}
                    />
                    <Stack.Screen
                        name="Visibility"
                        component={VisibilityScreen}
                    />
                </>
            )}
            {stage !== "signedOut" && (
                <>
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                    <Stack.Screen
                        name="DeleteAccount"
                        component={DeleteAccountScreen}
                    />
                </>
            )}
            <Stack.Screen name="Policy" component={PolicyScreen} />
        </Stack.Group>
    );
}
