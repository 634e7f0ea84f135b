import type { AccountStage } from "@/store/accountSlice";

export type ModerationRoutes = {
    Banned: undefined;
    Moderation: undefined;
    BlockedMembers: undefined;
    PastConnections: undefined;
};

export function renderModerationScreens(stage: AccountStage) {
    return null;
}
