import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { topicNames, topics } from "./topics";

export function QuickTopics() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ChipGroup>
            {topicNames.map((topic) => (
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
