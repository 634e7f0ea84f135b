import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii } from "@/theme";
import { type StyleProp, View, type ViewStyle } from "react-native";

interface StepProgressProps {
    stepIndex: number;
    stepCount: number;
    style?: StyleProp<ViewStyle>;
}

export function StepProgress({
    stepIndex,
    stepCount,
    style,
}: StepProgressProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t("account.step", {
                stepNumber: stepIndex + 1,
                stepCount,
            })}
            style={[styles.bar, style]}
        >
            {Array.from({ length: stepCount }, (_, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        index <= stepIndex && styles.reachedSegment,
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: "row", gap: 6 },
    segment: {
        flex: 1,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    reachedSegment: { backgroundColor: colors.primary },
}));
