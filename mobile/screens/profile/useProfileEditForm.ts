import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { ProfileText } from "@/store/profileChanges";
import { selectEditedProfile } from "@/store/profileSlice";
import { saveProfileText } from "@/store/profileThunks";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
    createProfileResolver,
    hasSameText,
    pickProfileText,
} from "./profileForm";

/** Asks before saving returns an approved profile to review. */
export function useProfileEditForm() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const profile = useAppSelector(selectEditedProfile);
    const [unconfirmedText, setUnconfirmedText] = useState<ProfileText>();
    const { control, handleSubmit, reset } = useForm({
        values: pickProfileText(profile),
        // A refresh from the server must not replace what the member is typing.
        resetOptions: { keepDirtyValues: true },
        resolver: createProfileResolver(t),
    });
    const [displayName, bio, interests] = useWatch({
        control,
        name: ["displayName", "bio", "interests"],
    });
    const hasChanges = !hasSameText({ displayName, bio, interests }, profile);

    function saveText(text: ProfileText) {
        setUnconfirmedText(undefined);
        dispatch(saveProfileText(text));
        reset(text, { keepDirtyValues: false });
        showToast(t("profile.edit.saved"));
    }

    return {
        control,
        hasChanges,
        submitForm: handleSubmit((text) =>
            profile.reviewStatus === "approved"
                ? setUnconfirmedText(text)
                : saveText(text),
        ),
        unconfirmedText,
        saveText,
        cancelSave: () => setUnconfirmedText(undefined),
    };
}
