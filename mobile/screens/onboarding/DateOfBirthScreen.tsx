import { getErrorCode } from "@/api/errors";
import { useCompleteOnboardingMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { DateField } from "@/components/DateField/DateField";
import { useNow } from "@/hooks/useNow";
import { formatDate } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
    dateOfBirthConfirmed,
    selectConfirmedDateOfBirth,
} from "@/store/onboardingSlice";
import { millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfYear } from "date-fns/startOfYear";
import { subYears } from "date-fns/subYears";
import { useEffect, useEffectEvent, useState } from "react";
import { computeAge, minAge } from "./age";
import { QuestionPage } from "./QuestionPage";

const maxAge = 120;
const initialPickerAge = 25;

export function DateOfBirthScreen({ navigation }: ScreenProps<"DateOfBirth">) {
    const { t, locale } = useTranslation();
    const dispatch = useAppDispatch();
    const now = useNow(millisecondsInMinute);
    const confirmedDate = useAppSelector(selectConfirmedDateOfBirth);
    const [dateOfBirth, setDateOfBirth] = useState(confirmedDate);
    const [isConfirming, setIsConfirming] = useState(false);
    const [completeOnboarding, { isLoading, error, reset }] =
        useCompleteOnboardingMutation();

    const resumeOnboarding = useEffectEvent(() => {
        if (confirmedDate) {
            navigation.navigate("Disclaimer", { dateOfBirth: confirmedDate });
        }
    });
    useEffect(() => resumeOnboarding(), []);

    function closeConfirmation() {
        setIsConfirming(false);
        reset();
    }

    async function confirmDate(date: string) {
        if (computeAge(date, now) < minAge) {
            // The server records the refusal. It asks for the disclaimer instead if the device's clock is wrong.
            const result = await completeOnboarding({
                body: { dateOfBirth: date, disclaimerAccepted: false },
            });
            if (getErrorCode(result.error) !== "disclaimer_required") {
                return;
            }
        }
        closeConfirmation();
        dispatch(dateOfBirthConfirmed(date));
        navigation.navigate("Disclaimer", { dateOfBirth: date });
    }

    return (
        <QuestionPage
            step="dateOfBirth"
            title={t("account.dateOfBirth.title")}
            description={t("account.dateOfBirth.description")}
            footer={
                <>
                    <Button
                        label={t("common.continue")}
                        isDisabled={!dateOfBirth}
                        onPress={() => setIsConfirming(true)}
                    />
                    <Button
                        variant="text"
                        isCompact
                        label={t("account.needHelp")}
                        onPress={() => navigation.navigate("HelpNow")}
                    />
                </>
            }
        >
            <DateField
                label={t("account.dateOfBirth.label")}
                hint={t("account.dateOfBirth.hint")}
                mode="date"
                isYearFirst
                value={dateOfBirth ? parseISO(dateOfBirth) : undefined}
                initialPickerValue={startOfYear(
                    subYears(now, initialPickerAge),
                )}
                minimumDate={subYears(now, maxAge)}
                maximumDate={new Date(now)}
                onChange={(date) => setDateOfBirth(format(date, "yyyy-MM-dd"))}
            />
            {isConfirming && dateOfBirth && (
                <ConfirmSheet
                    title={t("account.dateOfBirth.confirmTitle", {
                        age: computeAge(dateOfBirth, now),
                    })}
                    message={t("account.dateOfBirth.confirmMessage", {
                        date: formatDate(parseISO(dateOfBirth), locale),
                    })}
                    confirmLabel={t("account.dateOfBirth.confirm")}
                    cancelLabel={t("account.dateOfBirth.change")}
                    isLoading={isLoading}
                    error={error}
                    onConfirm={() => confirmDate(dateOfBirth)}
                    onClose={closeConfirmation}
                />
            )}
        </QuestionPage>
    );
}
