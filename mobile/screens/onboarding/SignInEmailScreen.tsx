import { isConnectionError } from "@/api/errors";
import { useRequestSignInCodeMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { ListRow } from "@/components/ListRow/ListRow";
import { TextField } from "@/components/TextField/TextField";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { selectCodeRequest } from "@/store/onboardingSlice";
import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "@react-navigation/native";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { QuestionPage } from "./QuestionPage";

// Only catches slips. The server decides which addresses are valid.
const formSchema = z.object({
    email: z
        .string()
        .trim()
        .toLowerCase()
        .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});

export function SignInEmailScreen({ navigation }: ScreenProps<"SignInEmail">) {
    const { t, locale } = useTranslation();
    const isFocused = useIsFocused();
    const knownEmail = useAppSelector(
        (state) => (selectCodeRequest(state) ?? selectMe(state))?.email,
    );
    const [requestCode, { isLoading, error }] = useRequestSignInCodeMutation();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { email: knownEmail ?? "" },
    });

    const submitEmail = handleSubmit(async ({ email }) => {
        const result = await requestCode({ body: { email, locale } });
        if (!result.error && navigation.isFocused()) {
            navigation.navigate("SignInCode", { email });
        }
    });

    return (
        <QuestionPage
            step="email"
            title={t("account.email.title")}
            description={t("account.email.description")}
            footer={
                <Button
                    label={t(
                        isConnectionError(error)
                            ? "common.retry"
                            : "account.email.submit",
                    )}
                    isLoading={isLoading}
                    onPress={submitEmail}
                />
            }
        >
            <Controller
                control={control}
                name="email"
                render={({ field, fieldState }) => (
                    <TextField
                        label={t("account.email.label")}
                        hint={t("account.email.hint")}
                        error={fieldState.error && t("errors.email_invalid")}
                        value={field.value}
                        onChangeText={field.onChange}
                        onSubmitEditing={isLoading ? undefined : submitEmail}
                        autoFocus={isFocused}
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="send"
                    />
                )}
            />
            <ErrorBanner error={error} />
            <ListCard>
                <ListRow
                    icon="lock-outline"
                    title={t("account.email.privacyLink")}
                    onPress={() =>
                        navigation.navigate("Policy", { name: "privacy" })
                    }
                />
            </ListCard>
        </QuestionPage>
    );
}
