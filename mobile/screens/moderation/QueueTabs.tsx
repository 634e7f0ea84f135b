import { type QueueCounts, useGetQueueCountsQuery } from "@/api/generated";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";

export type QueueName = keyof QueueCounts;

const queueNames: QueueName[] = ["reports", "photos", "profiles"];
const countPollingIntervalMs = 30_000;
/** The server stops counting one above this value. */
const maxExactCount = 99;

function formatCount(count: number): string {
    return count > maxExactCount ? `${maxExactCount}+` : String(count);
}

export function QueueTabs({
    selectedQueue,
    onSelect,
}: {
    selectedQueue: QueueName;
    onSelect: (queue: QueueName) => void;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: counts, refetch } = useGetQueueCountsQuery(undefined, {
        pollingInterval: countPollingIntervalMs,
        skipPollingIfUnfocused: true,
    });
    return (
        <View role="tablist" style={styles.tabs}>
            {queueNames.map((name) => {
                const isSelected = name === selectedQueue;
                const queue = t(`moderation.console.queues.${name}`);
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        label={
                            counts
                                ? t("moderation.console.queueLabel", {
                                      queue,
                                      countText: formatCount(counts[name]),
                                  })
                                : queue
                        }
                        onPress={() => {
                            onSelect(name);
                            void refetch();
                        }}
                        style={[styles.tab, isSelected && styles.selected]}
                    >
                        <Text
                            variant="section"
                            role="none"
                            maxFontSizeMultiplier={1.5}
                            color={isSelected ? "onPrimary" : "text"}
                        >
                            {counts ? formatCount(counts[name]) : "–"}
                        </Text>
                        <Text
                            variant="captionStrong"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1.4}
                            color={isSelected ? "onPrimary" : "textMuted"}
                        >
                            {queue}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tabs: {
        flexDirection: "row",
        marginHorizontal: spacing.page,
        marginBottom: spacing.sm,
        padding: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.primaryContainer,
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: "22%",
        alignItems: "center",
        padding: spacing.xs,
        borderRadius: radii.input,
    },
    selected: { backgroundColor: colors.primary },
}));
