import type { AccountStage } from "@/store/accountSlice";

export type CompanionRoutes = {
    HelpNow: undefined;
    CompanionChat: undefined;
};

export function renderCompanionScreens(stage: AccountStage) {
    return null;
}
