import type { CompanionTopic } from "@/api/generated";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";
import { topicNames, topics } from "./topics";

/** In points at the default text size. With less room, the two columns become one. */
const minChipWidth = 136;

const urgentFirstNames = [
    ...topicNames.filter((topic) => topics[topic].isUrgent),
    ...topicNames.filter((topic) => !topics[topic].isUrgent),
];

export function QuickTopics({
    isUrgentFirst = false,
}: {
    isUrgentFirst?: boolean;
}) {
    return (
        <View style={useStyles().grid}>
            {(isUrgentFirst ? urgentFirstNames : topicNames).map((topic) => (
                <TopicChip key={topic} topic={topic} />
            ))}
        </View>
    );
}

function TopicChip({ topic }: { topic: CompanionTopic }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { fontScale } = useWindowDimensions();
    const label = t(`companion.topics.${topic}`);
    const isDanger = topic === "unsafeNow";
    return (
        <Touchable
            label={label}
            onPress={() => navigation.navigate("CompanionTopic", { topic })}
            style={[
                styles.chip,
                isDanger
                    ? styles.dangerChip
                    : { flexBasis: minChipWidth * fontScale },
            ]}
        >
            <Icon
                name={topics[topic].icon}
                size={18}
                color={isDanger ? "dangerText" : "primary"}
            />
            <Text
                variant={isDanger ? "bodyStrong" : "label"}
                color={isDanger ? "dangerText" : "text"}
                style={styles.label}
            >
                {label}
            </Text>
            {isDanger && (
                <Icon name="chevron-right" size={22} color="dangerText" />
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    chip: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: "40%",
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        paddingVertical: 6,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        boxShadow: `0 1px 4px ${colors.shadow}`,
    },
    dangerChip: {
        flexBasis: "100%",
        paddingRight: spacing.sm,
        borderWidth: 1,
        borderColor: colors.dangerText,
        backgroundColor: colors.dangerContainer,
    },
    label: { flex: 1 },
}));
