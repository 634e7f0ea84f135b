import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { topicNames, topics } from "./topics";

const urgentFirstNames = [
    ...topicNames.filter((topic) => topics[topic].isUrgent),
    ...topicNames.filter((topic) => !topics[topic].isUrgent),
];

export function QuickTopics({
    isUrgentFirst = false,
}: {
    isUrgentFirst?: boolean;
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ChipGroup>
            {(isUrgentFirst ? urgentFirstNames : topicNames).map((topic) => (
                <Chip
                    key={topic}
                    label={t(`companion.topics.${topic}`)}
                    icon={topics[topic].icon}
                    isDanger={topic === "unsafeNow"}
                    onPress={() =>
                        navigation.navigate("CompanionTopic", { topic })
                    }
                />
            ))}
        </ChipGroup>
    );
}
