import { TextField } from "@/components/TextField/TextField";
import { useTranslation } from "@/localization/useTranslation";
import type { ProfileText } from "@/store/profileChanges";
import { type Control, useController } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { maxBioLength, maxNameLength } from "./profileForm";

interface FieldProps extends Pick<
    TextInputProps,
    "autoFocus" | "onSubmitEditing"
> {
    control: Control<ProfileText>;
}

export function NameField({ control, ...inputProps }: FieldProps) {
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name: "displayName" });
    return (
        <TextField
            ref={ref}
            label={t("profile.name.label")}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            maxCharacterCount={maxNameLength}
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
            {...inputProps}
        />
    );
}

export function BioField({ control }: FieldProps) {
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name: "bio" });
    return (
        <TextField
            ref={ref}
            label={t("profile.bio.label")}
            placeholder={t("profile.bio.placeholder")}
            hint={t("profile.bio.hint")}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            maxCharacterCount={maxBioLength}
            multiline
        />
    );
}
