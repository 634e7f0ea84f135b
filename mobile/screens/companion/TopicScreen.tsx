import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { IconTile } from "@/components/IconTile/IconTile";
import { ListRow } from "@/components/ListRow/ListRow";
import { MonaAvatar } from "@/components/MonaAvatar/MonaAvatar";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { HelplineList } from "@/screens/safety/HelplineList";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { GuidanceSteps } from "./guidance/GuidanceSteps";
import { TopicActions } from "./guidance/TopicActions";
import { topics } from "./guidance/topics";
import { useGuidance } from "./guidance/useGuidance";

/** Bundled guidance: it makes no request and no sound. */
export function TopicScreen({
    navigation,
    route,
}: ScreenProps<"CompanionTopic">) {
    const { topic } = route.params;
    const { t } = useTranslation();
    const stage = useAppSelector(selectAccountStage);
    const { intro, steps } = useGuidance(topic);
    const hasLargeText = useHasLargeText();
    const { icon, isUrgent, helplineIds } = topics[topic];
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    hasEmergencyButton={stage !== "signedOut"}
                />
            }
            footer={isUrgent && <Call112Button />}
        >
            <View style={styles.titleRow}>
                {!hasLargeText && (
                    <IconTile
                        icon={icon}
                        size={52}
                        isDanger={topic === "unsafeNow"}
                    />
                )}
                <Text variant="title" style={styles.title}>
                    {t(`companion.topics.${topic}`)}
                </Text>
            </View>
            <Text>{intro}</Text>
            {isUrgent && <TopicActions topic={topic} />}
            <GuidanceSteps steps={steps} />
            {!isUrgent && <TopicActions topic={topic} />}
            <Section title={t("companion.topic.helplines")}>
                <HelplineList ids={helplineIds} />
                <Button
                    variant="text"
                    isCompact
                    label={t("companion.actions.helplines")}
                    onPress={() => navigation.navigate("Helplines")}
                />
            </Section>
            {stage === "active" && (
                <ListCard>
                    <ListRow
                        leading={<MonaAvatar size={48} />}
                        title={t("companion.actions.chat")}
                        subtitle={t("companion.topic.followUp")}
                        onPress={() =>
                            navigation.navigate(
                                "Conversation",
                                { isSpoken: false, topic },
                                { pop: true },
                            )
                        }
                    />
                </ListCard>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    title: { flex: 1 },
});
