import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SettingsButton } from "../settings/SettingsButton";

const steps = ["email", "code", "dateOfBirth", "disclaimer"] as const;

interface QuestionPageProps {
    step: (typeof steps)[number];
    title: string;
    description: string;
    children: ReactNode;
    footer: ReactNode;
}

/** One question of onboarding, below the progress through all of them. */
export function QuestionPage({
    step,
    title,
    description,
    children,
    footer,
}: QuestionPageProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const stepIndex = steps.indexOf(step);
    const isFirstSignedInStep = step === "dateOfBirth";
    const progress = (
        <View
            accessible
            role="progressbar"
            aria-label={t("account.step", {
                stepNumber: stepIndex + 1,
                stepCount: steps.length,
            })}
            style={styles.progress}
        >
            {steps.map((name, index) => (
                <View
                    key={name}
                    style={[
                        styles.segment,
                        index <= stepIndex && styles.completedSegment,
                    ]}
                />
            ))}
        </View>
    );
    return (
        <Page
            header={
                <Header
                    hasBackButton={!isFirstSignedInStep}
                    leading={progress}
                    trailing={isFirstSignedInStep && <SettingsButton />}
                />
            }
            footer={footer}
        >
            <View style={styles.heading}>
                <Text variant="title">{title}</Text>
                <Text color="textMuted">{description}</Text>
            </View>
            {children}
        </Page>
    );
}

const useStyles = createThemedStyles((colors) => ({
    progress: { flex: 1, flexDirection: "row", gap: 6 },
    segment: {
        flex: 1,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    completedSegment: { backgroundColor: colors.primary },
    heading: { gap: spacing.sm, marginVertical: spacing.sm },
}));
