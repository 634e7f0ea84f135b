import { Button } from "@/components/Button/Button";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, spacing } from "@/theme";
import { View } from "react-native";

const suggestionNames = ["nervous", "gutFeeling", "leave"] as const;

/** First messages to choose from, on the member's side of the chat. */
export function Suggestions({ onSend }: { onSend: (text: string) => void }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const texts = suggestionNames.map((name) =>
        t(`companion.chat.suggestions.${name}`),
    );
    return (
        <View style={styles.list}>
            {texts.map((text) => (
                <Button
                    key={text}
                    isCompact
                    variant="text"
                    label={text}
                    style={styles.suggestion}
                    onPress={() => onSend(text)}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    list: { alignItems: "flex-end", gap: spacing.sm, paddingTop: spacing.md },
    suggestion: {
        maxWidth: "100%",
        borderWidth: 1,
        borderColor: colors.primary,
    },
}));
