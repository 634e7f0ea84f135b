import {
    type DiscoverPreferences,
    useDeleteDiscoverPreferencesMutation,
    useGetDiscoverSettingsQuery,
    useSetDiscoverPreferencesMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import {
    AgeRangeField,
    GenderField,
    ShownGendersField,
} from "./PreferenceFields";
import {
    ageLimits,
    preferencesSchema,
    type PreferenceValues,
} from "./preferencesSchema";

function convertToValues(
    preferences: DiscoverPreferences | undefined,
): PreferenceValues {
    const {
        gender = null,
        shownGenders = [],
        minAge = ageLimits.min,
        maxAge = ageLimits.max,
    } = preferences ?? {};
    return {
        gender,
        shownGenders,
        ageRange: { minAge, maxAge },
    };
}

export function PreferencesScreen() {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const showToast = useToast();
    const query = useGetDiscoverSettingsQuery();
    const storedPreferences = query.data?.preferences;
    const [setPreferences, saveState] = useSetDiscoverPreferencesMutation();
    const [deletePreferences, deleteState] =
        useDeleteDiscoverPreferencesMutation();
    const [isConsentOpen, setIsConsentOpen] = useState(false);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(preferencesSchema),
        values: convertToValues(storedPreferences),
    });

    async function savePreferences({
        gender,
        shownGenders,
        ageRange,
    }: PreferenceValues) {
        const preferences = {
            gender: gender ?? undefined,
            shownGenders,
            ...ageRange,
        };
        const { error } = await setPreferences({
            body: { preferences, hasConsented: true },
        });
        if (!error) {
            goBack();
        }
    }

    async function withdrawConsent() {
        const { error } = await deletePreferences();
        if (!error) {
            showToast(t("discover.preferences.deleted"));
            goBack();
        }
    }

    const submitForm = handleSubmit(savePreferences);
    const footer = (
        <>
            {!isConsentOpen && (
                <ErrorBanner error={saveState.error ?? deleteState.error} />
            )}
            <Button
                label={t("common.save")}
                isLoading={saveState.isLoading}
                onPress={
                    storedPreferences
                        ? submitForm
                        : () => setIsConsentOpen(true)
                }
            />
        </>
    );
    return (
        <Page
            header={<Header title={t("discover.filters")} hasBackButton />}
            footer={query.data && footer}
        >
            <QueryView query={query} skeletonHeights={[60, 110, 110, 170]}>
                {() => (
                    <>
                        <Text color="textMuted">
                            {t("discover.preferences.intro")}
                        </Text>
                        <GenderField control={control} />
                        <ShownGendersField control={control} />
                        <AgeRangeField control={control} />
                        {storedPreferences && (
                            <Button
                                variant="dangerOutline"
                                label={t("discover.preferences.withdraw")}
                                isLoading={deleteState.isLoading}
                                onPress={withdrawConsent}
                            />
                        )}
                    </>
                )}
            </QueryView>
            {isConsentOpen && (
                <ConfirmSheet
                    title={t("discover.preferences.consentTitle")}
                    message={t("discover.preferences.consentBody")}
                    confirmLabel={t("discover.preferences.consent")}
                    isLoading={saveState.isLoading}
                    error={saveState.error}
                    onConfirm={submitForm}
                    onClose={() => setIsConsentOpen(false)}
                />
            )}
        </Page>
    );
}
