import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmergencyCard } from "../conversation/EmergencyCard";
import type { Conversation } from "../conversation/useConversation";
import type { VoiceProblem } from "../talk/useVoiceAccess";
import { ChatComposer } from "./ChatComposer";
import { ChatMessages } from "./ChatMessages";
import { VoiceProblemNote } from "./VoiceProblemNote";

interface ChatViewProps {
    conversation: Conversation;
    /** Why the video talk fell back to text. It is shown until the member sends a message. */
    voiceProblem: VoiceProblem | undefined;
    onSwitchToTalk: () => void;
}

export function ChatView({
    conversation,
    voiceProblem,
    onSwitchToTalk,
}: ChatViewProps) {
    const { t } = useTranslation();
    const { emergencyCardKind, requestCount } = conversation;
    const [initialRequestCount] = useState(requestCount);
    const shownProblem =
        requestCount === initialRequestCount ? voiceProblem : undefined;
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    title={t("companion.name")}
                    hasBackButton
                    hasEmergencyButton
                />
            }
            footer={
                <ChatComposer
                    onSend={conversation.sendMessage}
                    onSwitchToTalk={onSwitchToTalk}
                />
            }
        >
            {(emergencyCardKind ?? shownProblem) && (
                <ScrollView
                    style={styles.pinned}
                    contentContainerStyle={styles.pinnedContent}
                    keyboardShouldPersistTaps="handled"
                >
                    {emergencyCardKind ? (
                        <EmergencyCard
                            kind={emergencyCardKind}
                            onDismiss={conversation.dismissEmergency}
                        />
                    ) : (
                        shownProblem && (
                            <VoiceProblemNote problem={shownProblem} />
                        )
                    )}
                </ScrollView>
            )}
            <ChatMessages conversation={conversation} />
        </Page>
    );
}

const styles = StyleSheet.create({
    pinned: { flexGrow: 0, flexShrink: 0, maxHeight: "70%" },
    pinnedContent: {
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
});
