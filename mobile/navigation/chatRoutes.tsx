import type { AccountStage } from "@/store/accountSlice";

export type ChatRoutes = { Chat: { connectionId: string } };

export function renderChatScreens(stage: AccountStage) {
    return null;
}
