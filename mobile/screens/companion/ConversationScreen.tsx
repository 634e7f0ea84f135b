import type { ScreenProps } from "@/navigation/routes";
import { useState } from "react";
import { ChatView } from "./chat/ChatView";
import { useConversation } from "./conversation/useConversation";
import { TalkView } from "./talk/TalkView";
import type { VoiceProblem } from "./talk/useVoiceAccess";

type Mode = { isSpoken: boolean; voiceProblem?: VoiceProblem };

/** Holds one conversation across switches between the video talk and the text chat. */
export function ConversationScreen({
    route,
}: ScreenProps<"CompanionTalk" | "CompanionChat">) {
    const conversation = useConversation(route.params?.topic);
    const [mode, setMode] = useState<Mode>({
        isSpoken: route.name === "CompanionTalk",
    });
    return mode.isSpoken ? (
        <TalkView
            conversation={conversation}
            onSwitchToChat={(voiceProblem) =>
                setMode({ isSpoken: false, voiceProblem })
            }
        />
    ) : (
        <ChatView
            conversation={conversation}
            voiceProblem={mode.voiceProblem}
            onSwitchToTalk={() => setMode({ isSpoken: true })}
        />
    );
}
