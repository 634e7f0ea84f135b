import { ChatScreen } from "@/screens/chat/ChatScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type ChatRoutes = { Chat: { connectionId: string } };

export function renderChatScreens(stage: AccountStage) {
    return (
        stage === "active" && (
            <Stack.Screen
                name="Chat"
                component={ChatScreen}
                getId={({ params }) => params.connectionId}
            />
        )
    );
}
