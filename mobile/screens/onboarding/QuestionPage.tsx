import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SettingsButton } from "../settings/SettingsButton";
import { StepProgress } from "./StepProgress";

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
    const isFirstSignedInStep = step === "dateOfBirth";
    const progress = (
        <StepProgress
            stepIndex={steps.indexOf(step)}
            stepCount={steps.length}
            style={styles.progress}
        />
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

const styles = StyleSheet.create({
    progress: { flex: 1 },
    heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
