import { Header } from "@/components/Header/Header";
import { Icon, type IconName } from "@/components/Icon/Icon";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { spacing } from "@/theme";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { EmergencyCard } from "../conversation/EmergencyCard";
import { FailureGuidance } from "../conversation/FailureGuidance";
import type { Conversation } from "../conversation/useConversation";
import { AnimatedMona } from "./AnimatedMona";
import { Captions } from "./Captions";
import { TalkControls } from "./TalkControls";
import type { VoiceProblem } from "./useVoiceAccess";
import { type TalkPhase, useVoiceTalk } from "./useVoiceTalk";

const compactPortraitSize = 88;
/** The height of the header, the controls and six lines of captions. */
const reservedHeight = 470;

const phaseIcons: Record<TalkPhase, IconName> = {
    starting: "hourglass-empty",
    listening: "graphic-eq",
    thinking: "more-horiz",
    speaking: "touch-app",
    muted: "mic-off",
};

interface TalkViewProps {
    conversation: Conversation;
    onSwitchToChat: (voiceProblem?: VoiceProblem) => void;
}

export function TalkView({ conversation, onSwitchToChat }: TalkViewProps) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const talk = useVoiceTalk(conversation, onSwitchToChat);
    const { emergencyCardKind, failure } = conversation;
    const { width, height } = useWindowDimensions();
    const status = t(`companion.talk.status.${talk.phase}`);
    const isInterruptible =
        talk.phase === "speaking" || talk.phase === "thinking";
    const hasLargeText = useHasLargeText();
    const isCompact =
        hasLargeText ||
        emergencyCardKind !== undefined ||
        failure !== undefined;
    const portraitSize = isCompact
        ? compactPortraitSize
        : Math.max(
              Math.min(width * 0.8, height - reservedHeight),
              compactPortraitSize,
          );
    return (
        <Page
            // Guidance scrolls over the whole page, and the gradient's lower part is too light for its text.
            palette={failure ? "dark" : "brand"}
            header={<Header leading={<TalkTitle />} hasEmergencyButton />}
            footer={
                <TalkControls
                    isMuted={talk.isMuted}
                    onToggleMute={talk.toggleMute}
                    onType={() => onSwitchToChat()}
                    onEnd={goBack}
                />
            }
        >
            {emergencyCardKind && (
                <EmergencyCard
                    kind={emergencyCardKind}
                    onDismiss={conversation.dismissEmergency}
                />
            )}
            <Touchable
                label={isInterruptible ? t("companion.talk.interrupt") : status}
                disabled={!isInterruptible}
                onPress={talk.interruptReply}
                style={isCompact ? styles.compactStage : styles.stage}
            >
                <AnimatedMona
                    size={portraitSize}
                    phase={talk.phase}
                    spokenWord={talk.spokenWord}
                />
                <View style={styles.status}>
                    <Icon
                        name={phaseIcons[talk.phase]}
                        size={18}
                        color="textMuted"
                    />
                    <Text
                        variant="label"
                        color="textMuted"
                        maxFontSizeMultiplier={1.5}
                        style={styles.shrink}
                    >
                        {status}
                    </Text>
                </View>
            </Touchable>
            <Captions {...talk.captions} />
            {failure && <FailureGuidance conversation={conversation} />}
        </Page>
    );
}

function TalkTitle() {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const now = useNow(1000);
    const [startedAt] = useState(now);
    const elapsedSeconds = Math.round((now - startedAt) / 1000);
    const duration = [Math.floor(elapsedSeconds / 60), elapsedSeconds % 60]
        .map((part) => String(part).padStart(2, "0"))
        .join(":");
    return (
        <View style={hasLargeText ? styles.titleRow : styles.shrink}>
            <Text variant="section" maxFontSizeMultiplier={1.5}>
                {t("companion.name")}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.duration}>
                {t("companion.talk.subtitle", { duration })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: "center", gap: spacing.xl, paddingTop: spacing.lg },
    compactStage: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.lg,
        padding: spacing.xs,
    },
    status: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
    },
    titleRow: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: spacing.md,
    },
    shrink: { flexShrink: 1 },
    duration: { fontVariant: ["tabular-nums"] },
});
