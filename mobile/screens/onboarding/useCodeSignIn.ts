import { getErrorCode } from "@/api/errors";
import {
    useRequestSignInCodeMutation,
    useVerifySignInCodeMutation,
} from "@/api/generated";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { startSession } from "@/store/sessionThunks";
import { useRef, useState } from "react";
import { codeLength } from "./CodeField";

const codeRefusals = [
    "code_incorrect",
    "code_expired",
    "code_attempts_exceeded",
];

/** Signs in as soon as the code is complete. A refused code is cleared; after any other failure it stays for a retry. */
export function useCodeSignIn(email: string) {
    const { locale } = useTranslation();
    const dispatch = useAppDispatch();
    const [code, setCode] = useState("");
    const [verifyCode] = useVerifySignInCodeMutation();
    const [requestCode, resend] = useRequestSignInCodeMutation();
    // A code works once, so a retry after a failed startSession must reuse its token.
    const token = useRef<string>(undefined);

    const [signIn, attempt] = useAsyncAction(async (completeCode: string) => {
        resend.reset();
        try {
            token.current ??= (
                await verifyCode({
                    body: { email, code: completeCode, locale },
                }).unwrap()
            ).token;
        } catch (error) {
            if (codeRefusals.includes(getErrorCode(error))) {
                setCode("");
            }
            throw error;
        }
        await dispatch(startSession(token.current));
    });

    function changeCode(digits: string) {
        if (attempt.isLoading || digits === code) {
            return;
        }
        setCode(digits);
        attempt.reset();
        if (digits.length === codeLength) {
            void signIn(digits);
        }
    }

    function resendCode() {
        setCode("");
        attempt.reset();
        void requestCode({ body: { email, locale } });
    }

    return {
        code,
        changeCode,
        retrySignIn: () => signIn(code),
        resendCode,
        isSigningIn: attempt.isLoading,
        isResending: resend.isLoading,
        isResent: resend.isSuccess,
        isCodeRefused: codeRefusals.includes(getErrorCode(attempt.error)),
        error: attempt.error ?? resend.error,
    };
}
