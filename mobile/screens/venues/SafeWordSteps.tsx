import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import { View } from "react-native";

const steps = [
    { key: "ask", icon: "record-voice-over" },
    { key: "help", icon: "meeting-room" },
    { key: "privacy", icon: "lock-outline" },
] as const;

/** How a safe word works. */
export function SafeWordSteps() {
    const { t } = useTranslation();
    return (
        <View>
            {steps.map(({ key, icon }) => (
                <ListRow
                    key={key}
                    icon={icon}
                    title={t(`venues.safeWord.steps.${key}.title`)}
                    subtitle={t(`venues.safeWord.steps.${key}.body`)}
                />
            ))}
        </View>
    );
}
