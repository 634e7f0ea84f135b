import { useGetMeQuery } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { selectMe } from "@/store/accountSlice";
import { BrowserUnavailableError, runIdCheck } from "@/store/accountThunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useState } from "react";
import { ConsentSheet } from "./ConsentSheet";
import { NoBrowserState } from "./NoBrowserState";
import { VerificationIntroduction } from "./VerificationIntroduction";
import { VerificationStatus } from "./VerificationStatus";

const pendingPollIntervalMs = 3000;

export function VerificationScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const me = useAppSelector(selectMe);
    const isPending = me?.idStatus === "pending";
    const query = useGetMeQuery(undefined, {
        pollingInterval: isPending ? pendingPollIntervalMs : 0,
        skipPollingIfUnfocused: true,
    });
    const [isAskingConsent, setIsAskingConsent] = useState(false);
    const [startCheck, { isLoading, error }] = useAsyncAction(() =>
        dispatch(runIdCheck()),
    );
    if (!me) {
        return null;
    }

    const isBrowserUnavailable =
        error instanceof BrowserUnavailableError && me.idStatus !== "verified";
    const status =
        me.idStatus === "none" ? (
            <VerificationIntroduction />
        ) : (
            <VerificationStatus
                status={me.idStatus}
                failureReason={me.idFailureReason}
                operatorEmail={me.operatorEmail}
            />
        );
    const footer =
        me.idStatus === "verified" ? (
            <Button label={t("common.done")} onPress={goBack} />
        ) : (
            <>
                {!isBrowserUnavailable && (
                    <ErrorBanner
                        error={error ?? (isPending ? query.error : undefined)}
                    />
                )}
                <Button
                    variant={
                        isPending && !isBrowserUnavailable
                            ? "secondary"
                            : "primary"
                    }
                    label={t(
                        isBrowserUnavailable
                            ? "common.retry"
                            : `account.verification.start.${me.idStatus}`,
                    )}
                    isLoading={isLoading}
                    onPress={() => setIsAskingConsent(true)}
                />
            </>
        );
    return (
        <Page
            header={
                <Header hasBackButton title={t("account.verification.title")} />
            }
            footer={footer}
            onRefresh={query.refetch}
        >
            {isBrowserUnavailable ? <NoBrowserState /> : status}
            {isAskingConsent && (
                <ConsentSheet
                    onConsent={() => {
                        setIsAskingConsent(false);
                        void startCheck();
                    }}
                    onClose={() => setIsAskingConsent(false)}
                />
            )}
        </Page>
    );
}
