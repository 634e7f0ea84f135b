import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SettingsButton } from "../settings/SettingsButton";
import { QuestionHeading } from "./QuestionHeading";
import { StepProgress } from "./StepProgress";

const steps = ["email", "code", "dateOfBirth", "disclaimer"] as const;

interface QuestionPageProps {
    step: (typeof steps)[number];
    title: string;
    description: string;
    children: ReactNode;
    footer: ReactNode;
    footerNotice?: ReactNode;
}

/** One question of onboarding, below the progress through all of them. */
export function QuestionPage({
    step,
    title,
    description,
    children,
    footer,
    footerNotice,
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
            footerNotice={footerNotice}
        >
            <QuestionHeading title={title} description={description} />
            {children}
        </Page>
    );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
