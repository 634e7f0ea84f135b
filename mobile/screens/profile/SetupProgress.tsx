import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { View } from "react-native";
import { setupSteps } from "./useProfileSetup";

export function SetupProgress({ stepIndex }: { stepIndex: number }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t("profile.setup.progress", {
                step: stepIndex + 1,
                stepCount: setupSteps.length,
            })}
            style={styles.bar}
        >
            {setupSteps.map((step, index) => (
                <View
                    key={step}
                    style={[
                        styles.segment,
                        index <= stepIndex && styles.reached,
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: "row", gap: spacing.xs, marginBottom: spacing.xs },
    segment: {
        flex: 1,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    reached: { backgroundColor: colors.primary },
}));
