import type { ScreenProps } from "@/navigation/routes";
import { ChatView } from "./chat/ChatView";
import { useConversation } from "./conversation/useConversation";
import { TalkView } from "./talk/TalkView";

/** Holds one conversation across switches between the video talk and the text chat. */
export function ConversationScreen({
    navigation,
    route,
}: ScreenProps<"Conversation">) {
    const { isSpoken, topic, voiceProblem } = route.params;
    const conversation = useConversation(topic);
    return isSpoken ? (
        <TalkView
            conversation={conversation}
            onSwitchToChat={(problem) =>
                navigation.setParams({ isSpoken: false, voiceProblem: problem })
            }
        />
    ) : (
        <ChatView
            conversation={conversation}
            voiceProblem={voiceProblem}
            onSwitchToTalk={() => navigation.setParams({ isSpoken: true })}
        />
    );
}
