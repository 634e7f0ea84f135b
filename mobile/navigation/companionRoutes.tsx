import type { CompanionTopic } from "@/api/generated";
import { ConversationScreen } from "@/screens/companion/ConversationScreen";
import { HelpNowScreen } from "@/screens/companion/HelpNowScreen";
import { TopicScreen } from "@/screens/companion/TopicScreen";
import type { VoiceProblem } from "@/screens/companion/talk/useVoiceAccess";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type CompanionRoutes = {
    HelpNow: undefined;
    CompanionTopic: { topic: CompanionTopic };
    Conversation: {
        isSpoken: boolean;
        topic?: CompanionTopic;
        voiceProblem?: VoiceProblem;
    };
};

export function renderCompanionScreens(stage: AccountStage) {
    return (
        <>
            <Stack.Screen name="HelpNow" component={HelpNowScreen} />
            <Stack.Screen name="CompanionTopic" component={TopicScreen} />
            {stage === "active" && (
                <Stack.Screen
                    name="Conversation"
                    component={ConversationScreen}
                />
            )}
        </>
    );
}
