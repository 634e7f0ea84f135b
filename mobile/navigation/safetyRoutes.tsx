import { HelplinesScreen } from "@/screens/safety/HelplinesScreen";
import { TaxiScreen } from "@/screens/safety/TaxiScreen";
import { TimelineScreen } from "@/screens/timeline/TimelineScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type SafetyRoutes = {
    Helplines: undefined;
    Taxi: undefined;
    Timeline: undefined;
};

export function renderSafetyScreens(stage: AccountStage) {
    return (
        <>
            <Stack.Screen name="Helplines" component={HelplinesScreen} />
            <Stack.Screen name="Taxi" component={TaxiScreen} />
            {(stage === "active" || stage === "banned") && (
                <Stack.Screen name="Timeline" component={TimelineScreen} />
            )}
        </>
    );
}
