import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { QuestionHeading } from "@/screens/onboarding/QuestionHeading";
import { StepProgress } from "@/screens/onboarding/StepProgress";
import { SettingsButton } from "@/screens/settings/SettingsButton";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
    selectIsSyncWaiting,
    selectQueuedText,
    selectSetupDraft,
    setupDraftChanged,
} from "@/store/profileSlice";
import { syncProfile } from "@/store/profileThunks";
import { InterestPicker } from "./InterestPicker";
import { PhotoGrid } from "./PhotoGrid";
import { describeRefusal } from "./photoState";
import { BioField, NameField } from "./ProfileFields";
import { setupSteps, useProfileSetup } from "./useProfileSetup";
import { VisibilityOptions } from "./VisibilityOptions";

export function ProfileSetupScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const setup = useProfileSetup();
    const { step, stepIndex, control, completeStep } = setup;
    const { visibility } = useAppSelector(selectSetupDraft);
    const queuedText = useAppSelector(selectQueuedText);
    const isSyncWaiting = useAppSelector(selectIsSyncWaiting);
    const isSubmitted = queuedText !== undefined && !queuedText.refusalCode;
    const title = t(`profile.setup.${step}.title`);
    const nextLabel = t(
        setup.isStepEmpty ? "profile.setup.skip" : "common.continue",
    );
    useAnnouncement(title);

    if (isSubmitted && isSyncWaiting) {
        return (
            <Page header={<SetupHeader />}>
                <StateView
                    icon="cloud-off"
                    title={t("common.offlineTitle")}
                    message={t("profile.setup.waiting")}
                >
                    <Button
                        icon="refresh"
                        label={t("common.retry")}
                        onPress={() => dispatch(syncProfile())}
                    />
                </StateView>
            </Page>
        );
    }
    return (
        <Page
            // Each step starts scrolled to its top.
            key={step}
            header={
                <SetupHeader
                    onBack={
                        stepIndex > 0 && !isSubmitted
                            ? setup.showPreviousStep
                            : undefined
                    }
                />
            }
            footerNotice={
                <>
                    {setup.isPhotoMissing && (
                        <Banner
                            tone="danger"
                            message={t("profile.photos.required")}
                        />
                    )}
                    {queuedText?.refusalCode && (
                        <Banner
                            tone="danger"
                            message={describeRefusal(t, queuedText.refusalCode)}
                        />
                    )}
                </>
            }
            footer={
                <Button
                    label={
                        step === "visibility"
                            ? t("profile.setup.finish")
                            : nextLabel
                    }
                    variant={setup.isStepEmpty ? "secondary" : "primary"}
                    isLoading={isSubmitted}
                    onPress={completeStep}
                />
            }
        >
            <StepProgress stepIndex={stepIndex} stepCount={setupSteps.length} />
            <QuestionHeading
                title={title}
                description={t(`profile.setup.${step}.description`)}
            />
            {step === "name" && (
                <NameField
                    control={control}
                    autoFocus
                    onSubmitEditing={completeStep}
                />
            )}
            {step === "photos" && (
                <>
                    <PhotoGrid />
                    <Banner
                        icon="lock-outline"
                        message={t("profile.photos.privacy")}
                    />
                </>
            )}
            {step === "bio" && <BioField control={control} />}
            {step === "interests" && <InterestPicker control={control} />}
            {step === "visibility" && (
                <VisibilityOptions
                    value={visibility}
                    onChange={(choice) =>
                        dispatch(setupDraftChanged({ visibility: choice }))
                    }
                />
            )}
        </Page>
    );
}

function SetupHeader({ onBack }: { onBack?: () => void }) {
    return (
        <Header
            hasBackButton={onBack !== undefined}
            onBack={onBack}
            trailing={<SettingsButton />}
            hasEmergencyButton
        />
    );
}
