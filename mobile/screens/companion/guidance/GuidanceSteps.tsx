import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { Guidance } from "@/localization/en/companionGuidance";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";

export function GuidanceSteps({ steps }: Pick<Guidance, "steps">) {
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    return (
        <Card style={styles.card}>
            {steps.map(({ title, text }, index) => (
                <View
                    key={title}
                    accessible
                    style={!hasLargeText && styles.step}
                >
                    <View aria-hidden style={styles.number}>
                        <Text
                            variant="labelStrong"
                            color="primary"
                            allowFontScaling={false}
                        >
                            {index + 1}
                        </Text>
                    </View>
                    <View style={styles.text}>
                        <Text variant="button">{title}</Text>
                        <Text color="textMuted">{text}</Text>
                    </View>
                </View>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { gap: spacing.page },
    step: { flexDirection: "row", gap: spacing.md },
    number: {
        width: 28,
        height: 28,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        backgroundColor: colors.primaryContainer,
    },
    text: { flexShrink: 1, gap: 2, paddingTop: 3 },
}));
