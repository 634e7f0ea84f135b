import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
    selectEditedProfile,
    selectSetupDraft,
    setupDraftChanged,
} from "@/store/profileSlice";
import { saveProfileText, saveVisibility } from "@/store/profileThunks";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { BackHandler } from "react-native";
import { describePhotoProblem } from "./photoState";
import { createProfileResolver, pickProfileText } from "./profileForm";

export const setupSteps = [
    "name",
    "photos",
    "bio",
    "interests",
    "visibility",
] as const;

/** The steps of profile setup. Every answer is stored as it is typed, so setup resumes after a restart. */
export function useProfileSetup() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const draft = useAppSelector(selectSetupDraft);
    const hasUsablePhoto = useAppSelector(selectEditedProfile).photos.some(
        (photo) => !describePhotoProblem(t, photo),
    );
    const [wasPhotoRequested, setWasPhotoRequested] = useState(false);
    const { control, subscribe, trigger, handleSubmit } = useForm({
        defaultValues: pickProfileText(draft),
        resolver: createProfileResolver(t),
        mode: "onChange",
    });
    const { stepIndex } = draft;
    const step = setupSteps[stepIndex] ?? "name";

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                // A copy, because the store freezes what it holds and the form mutates its values.
                callback: ({ values }) =>
                    dispatch(
                        setupDraftChanged({
                            ...values,
                            interests: [...values.interests],
                        }),
                    ),
            }),
        [dispatch, subscribe],
    );

    const showStep = useCallback(
        (index: number) => dispatch(setupDraftChanged({ stepIndex: index })),
        [dispatch],
    );

    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener(
                "hardwareBackPress",
                () => {
                    showStep(Math.max(stepIndex - 1, 0));
                    return stepIndex > 0;
                },
            );
            return () => subscription.remove();
        }, [showStep, stepIndex]),
    );

    const submitProfile = handleSubmit(
        (text) => {
            dispatch(saveProfileText(text));
            dispatch(saveVisibility(draft.visibility));
        },
        (errors) =>
            showStep(setupSteps.indexOf(errors.displayName ? "name" : "bio")),
    );

    async function completeStep() {
        if (step !== "name" && !hasUsablePhoto) {
            setWasPhotoRequested(true);
            showStep(setupSteps.indexOf("photos"));
        } else if (step === "visibility") {
            await submitProfile();
        } else if (await trigger(step === "bio" ? "bio" : "displayName")) {
            showStep(stepIndex + 1);
        }
    }

    return {
        control,
        step,
        stepIndex,
        isStepEmpty:
            (step === "bio" && !draft.bio.trim()) ||
            (step === "interests" && draft.interests.length === 0),
        isPhotoMissing: wasPhotoRequested && !hasUsablePhoto,
        completeStep,
        showPreviousStep: () => showStep(stepIndex - 1),
    };
}
