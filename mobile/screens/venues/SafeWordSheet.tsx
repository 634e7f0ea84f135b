import { Button } from "@/components/Button/Button";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { View } from "react-native";

const steps = [
    { key: "ask", icon: "record-voice-over" },
    { key: "help", icon: "meeting-room" },
    { key: "privacy", icon: "lock-outline" },
] as const;

/** Explains how a safe word works. */
export function SafeWordSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t("venues.safeWord.sheetTitle")} onClose={onClose}>
            <Text color="textMuted">{t("venues.safeWord.explanation")}</Text>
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
            <Button label={t("venues.safeWord.gotIt")} onPress={onClose} />
        </Sheet>
    );
}
