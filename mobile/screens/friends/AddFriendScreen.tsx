import { type ErrorCode, getErrorCode } from "@/api/errors";
import {
    type TrustedFriendInput,
    useCreateTrustedFriendMutation,
} from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { DiscardGuard } from "@/components/DiscardGuard/DiscardGuard";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { TextField } from "@/components/TextField/TextField";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { countCharacters } from "@/utils/countCharacters";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { Controller, type FieldError, useForm } from "react-hook-form";
import { z } from "zod";

const maxNameLength = 40;

/** The server alone judges a number. These refusals appear beside its field. */
const phoneErrorCodes: ErrorCode[] = [
    "phone_invalid",
    "phone_not_mobile",
    "phone_country_unsupported",
    "friend_exists",
    "friend_opted_out",
];

const formSchema = z.object({
    name: z
        .string()
        .trim()
        .min(1, "friend_name_required" satisfies ErrorCode)
        .refine(
            (name) => countCharacters(name) <= maxNameLength,
            "text_too_long" satisfies ErrorCode,
        ),
    phone: z
        .string()
        .trim()
        .min(1, "phone_invalid" satisfies ErrorCode),
});

export function AddFriendScreen({
    route,
    navigation,
}: ScreenProps<"AddFriend">) {
    const { t } = useTranslation();
    const showToast = useToast();
    const [createFriend, { isLoading, isSuccess, error }] =
        useCreateTrustedFriendMutation();
    const { control, handleSubmit, setError, setFocus, formState } =
        useForm<TrustedFriendInput>({
            resolver: zodResolver(formSchema),
            defaultValues: route.params ?? { name: "", phone: "" },
        });

    const translateError = (fieldError?: FieldError) =>
        fieldError && t(`errors.${fieldError.message as ErrorCode}`);

    // An effect, so that DiscardGuard is disabled before the screen is removed.
    useEffect(() => {
        if (isSuccess) {
            navigation.popTo("TrustedFriends");
        }
    }, [navigation, isSuccess]);

    const submitForm = handleSubmit(async (trustedFriendInput) => {
        const result = await createFriend({ trustedFriendInput });
        const errorCode = getErrorCode(result.error);
        if (result.data) {
            showToast(t("alarm.addFriend.added", { name: result.data.name }));
        } else if (phoneErrorCodes.includes(errorCode)) {
            setError("phone", { message: errorCode });
        }
    });

    return (
        <Page
            header={<Header title={t("alarm.addFriend.title")} hasBackButton />}
            footer={
                <Button
                    label={t("alarm.addFriend.submit")}
                    isLoading={isLoading}
                    onPress={submitForm}
                />
            }
        >
            {!phoneErrorCodes.includes(getErrorCode(error)) && (
                <ErrorBanner error={error} />
            )}
            <Controller
                control={control}
                name="name"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t("alarm.addFriend.name")}
                        value={field.value}
                        onChangeText={field.onChange}
                        error={translateError(fieldState.error)}
                        maxCharacterCount={maxNameLength}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                        returnKeyType="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => setFocus("phone")}
                    />
                )}
            />
            <Controller
                control={control}
                name="phone"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t("alarm.addFriend.phone")}
                        hint={t("alarm.addFriend.phoneHint")}
                        value={field.value}
                        onChangeText={field.onChange}
                        error={translateError(fieldState.error)}
                        keyboardType="phone-pad"
                        autoComplete="off"
                        onSubmitEditing={submitForm}
                    />
                )}
            />
            <Banner icon="sms" message={t("alarm.addFriend.introduction")} />
            <DiscardGuard isEnabled={formState.isDirty && !isSuccess} />
        </Page>
    );
}
