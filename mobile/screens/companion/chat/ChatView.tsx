import { Banner } from "@/components/Banner/Banner";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { ScrollView, StyleSheet } from "react-native";
import { EmergencyCard } from "../conversation/EmergencyCard";
import type { Conversation } from "../conversation/useConversation";
import type { VoiceProblem } from "../talk/useVoiceAccess";
import { ChatComposer } from "./ChatComposer";
import { ChatMessages } from "./ChatMessages";

interface ChatViewProps {
    conversation: Conversation;
    /** Why the video talk fell back to text. */
    voiceProblem: VoiceProblem | undefined;
    onSwitchToTalk: () => void;
}

export function ChatView({
    conversation,
    voiceProblem,
    onSwitchToTalk,
}: ChatViewProps) {
    const { t } = useTranslation();
    const { links } = useServices();
    const { emergency } = conversation;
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
            {(emergency ?? voiceProblem) && (
                <ScrollView
                    style={styles.pinned}
                    contentContainerStyle={styles.pinnedContent}
                    keyboardShouldPersistTaps="handled"
                >
                    {emergency ? (
                        <EmergencyCard
                            kind={emergency}
                            onDismiss={conversation.dismissEmergency}
                        />
                    ) : (
                        voiceProblem && (
                            <Banner
                                icon="mic-off"
                                message={t(
                                    `companion.voiceProblems.${voiceProblem}`,
                                )}
                                action={{
                                    label: t("common.openSettings"),
                                    onPress: () => void links.openSettings(),
                                }}
                            />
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
        paddingVertical: spacing.xs,
    },
});
