import type { AccountStage } from "@/store/accountSlice";

export type ProfileRoutes = { ProfileSetup: undefined; ProfileEdit: undefined };

export function renderProfileScreens(stage: AccountStage) {
    return null;
}
