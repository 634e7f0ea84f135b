import type { AccountStage } from "@/store/accountSlice";

export type SafetyRoutes = {
    Helplines: undefined;
    Taxi: undefined;
    Timeline: undefined;
};

export function renderSafetyScreens(stage: AccountStage) {
    return null;
}
