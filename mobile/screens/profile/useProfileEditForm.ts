import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { ProfileText } from "@/store/profileChanges";
import { selectEditedProfile } from "@/store/profileSlice";
import { saveProfileText } from "@/store/profileThunks";
import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
    createProfileResolver,
    hasSameText,
    pickProfileText,
} from "./profileForm";

type Question =
    | { kind: "review"; text: ProfileText }
    | { kind: "discard"; action: NavigationAction };

/** Asks before saving returns the profile to review, and before leaving discards typed text. */
export function useProfileEditForm() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const showToast = useToast();
    const profile = useAppSelector(selectEditedProfile);
    const [question, setQuestion] = useState<Question>();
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
    usePreventRemove(hasChanges, ({ data }) =>
        setQuestion({ kind: "discard", action: data.action }),
    );

    function saveText(text: ProfileText) {
        dispatch(saveProfileText(text));
        reset(text, { keepDirtyValues: false });
        showToast(t("profile.edit.saved"));
    }

    function confirmQuestion() {
        setQuestion(undefined);
        if (question?.kind === "review") {
            saveText(question.text);
        } else if (question) {
            navigation.dispatch(question.action);
        }
    }

    return {
        control,
        hasChanges,
        submitForm: handleSubmit((text) =>
            profile.reviewStatus === "approved"
                ? setQuestion({ kind: "review", text })
                : saveText(text),
        ),
        questionKind: question?.kind,
        confirmQuestion,
        closeQuestion: () => setQuestion(undefined),
    };
}
