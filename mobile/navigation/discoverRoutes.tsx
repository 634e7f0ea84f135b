import type { AccountStage } from "@/store/accountSlice";

export type DiscoverRoutes = { MemberProfile: { userId: string } };

export function renderDiscoverScreens(stage: AccountStage) {
    return null;
}
