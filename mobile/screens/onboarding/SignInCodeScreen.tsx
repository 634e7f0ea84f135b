import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useAppSelector } from "@/store/hooks";
import { selectCodeRequest } from "@/store/onboardingSlice";
import { CodeField, codeLength } from "./CodeField";
import { QuestionPage } from "./QuestionPage";
import { useCodeSignIn } from "./useCodeSignIn";

/** A new code invalidates the previous one, which may still be on its way. */
const resendDelaySeconds = 30;

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">) {
    const { t } = useTranslation();
    const { email } = route.params;
    const signIn = useCodeSignIn(email);
    const resentMessage = signIn.isResent
        ? t("account.code.resent")
        : undefined;
    useAnnouncement(resentMessage);
    return (
        <QuestionPage
            step="code"
            title={t("account.code.title")}
            description={t("account.code.description", { email })}
            footer={
                <Button
                    label={t(
                        signIn.error && signIn.code
                            ? "common.retry"
                            : "common.continue",
                    )}
                    isDisabled={signIn.code.length < codeLength}
                    isLoading={signIn.isSigningIn}
                    onPress={signIn.retrySignIn}
                />
            }
        >
            <CodeField
                label={t("account.code.label")}
                value={signIn.code}
                onChange={signIn.changeCode}
                isInvalid={signIn.isCodeRefused}
            />
            <ErrorBanner error={signIn.error} />
            {resentMessage && (
                <Banner icon="mark-email-read" message={resentMessage} />
            )}
            {!signIn.isSigningIn && (
                <ResendButton
                    isLoading={signIn.isResending}
                    onPress={signIn.resendCode}
                />
            )}
        </QuestionPage>
    );
}

function ResendButton({
    isLoading,
    onPress,
}: {
    isLoading: boolean;
    onPress: () => void;
}) {
    const { t } = useTranslation();
    const sentAt = useAppSelector(selectCodeRequest)?.sentAt ?? 0;
    const elapsedSeconds = Math.max(
        Math.floor((useNow(1000) - sentAt) / 1000),
        0,
    );
    const remainingSeconds = resendDelaySeconds - elapsedSeconds;
    return remainingSeconds > 0 ? (
        <Text variant="caption" color="textMuted">
            {t("account.code.resendIn", { remainingSeconds })}
        </Text>
    ) : (
        <Button
            variant="tonal"
            isCompact
            label={t("account.code.resend")}
            isLoading={isLoading}
            onPress={onPress}
        />
    );
}
