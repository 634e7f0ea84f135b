import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner/Banner";
import { Section } from "@/components/Section/Section";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { HelplineList } from "@/screens/safety/HelplineList";
import { GuidanceSteps } from "../guidance/GuidanceSteps";
import { QuickTopics } from "../guidance/QuickTopics";
import { topicByEmergencyKind, topics } from "../guidance/topics";
import { useGuidance } from "../guidance/useGuidance";
import { findReply } from "./conversationState";
import type { Conversation } from "./useConversation";

const generalHelplineIds = ["women", "listening", "crisis", "lgbtiq"];

/** Stands in for a failed reply: the bundled guidance that fits the conversation, and helplines. */
export function FailureGuidance({
    conversation,
}: {
    conversation: Conversation;
}) {
    const { t } = useTranslation();
    const { emergency, isReplying } = conversation;
    const topic = emergency
        ? topicByEmergencyKind[emergency]
        : conversation.topic;
    const { intro, steps } = useGuidance(topic ?? "general");
    return (
        <>
            {!isReplying && <FailureBanner conversation={conversation} />}
            <Section title={t("companion.failure.title")} description={intro}>
                <GuidanceSteps steps={steps} />
                <HelplineList
                    ids={topic ? topics[topic].helplineIds : generalHelplineIds}
                />
                <QuickTopics />
            </Section>
        </>
    );
}

function FailureBanner({
    conversation: { failure, messages, retryReply },
}: {
    conversation: Conversation;
}) {
    const { t } = useTranslation();
    const message = findReply(messages)
        ? t("companion.failure.interrupted")
        : getErrorMessage(failure?.error, t);
    useAnnouncement(message);
    return (
        <Banner
            tone="warning"
            icon="cloud-off"
            message={message}
            action={{ label: t("common.retry"), onPress: retryReply }}
        />
    );
}
