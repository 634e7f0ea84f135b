import { useGetOwnProfileQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { DiscardGuard } from "@/components/DiscardGuard/DiscardGuard";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import {
    selectIsSyncWaiting,
    selectQueuedText,
    selectSavedProfile,
} from "@/store/profileSlice";
import { InterestsSection } from "./InterestsSection";
import { PhotoGrid } from "./PhotoGrid";
import { describeRefusal } from "./photoState";
import { BioField, NameField } from "./ProfileFields";
import { ProfileStatusCard } from "./ProfileStatusCard";
import { useProfileEditForm } from "./useProfileEditForm";
import { VisibilitySettings } from "./VisibilitySettings";

export function ProfileEditScreen() {
    const { t } = useTranslation();
    const query = useGetOwnProfileQuery();
    const savedProfile = useAppSelector(selectSavedProfile) ?? undefined;
    const age = useAppSelector(selectMe)?.age;
    const isSyncWaiting = useAppSelector(selectIsSyncWaiting);
    const refusalCode = useAppSelector(selectQueuedText)?.refusalCode;
    const form = useProfileEditForm();
    const { unconfirmedText } = form;
    return (
        <Page
            header={<Header title={t("profile.edit.title")} hasBackButton />}
            footer={
                form.hasChanges && (
                    <Button
                        label={t("profile.edit.save")}
                        onPress={form.submitForm}
                    />
                )
            }
            onRefresh={query.refetch}
        >
            <QueryView
                query={{ ...query, data: savedProfile }}
                skeletonHeights={[80, 380, 72]}
            >
                {() => (
                    <>
                        {isSyncWaiting && (
                            <Banner
                                tone="warning"
                                icon="cloud-off"
                                message={t("profile.edit.waiting")}
                            />
                        )}
                        <ProfileStatusCard />
                        <Section
                            title={t("profile.photos.title")}
                            description={t("profile.photos.description")}
                        >
                            <PhotoGrid />
                        </Section>
                        <Section
                            title={t("profile.edit.about")}
                            description={
                                age ? t("profile.edit.age", { age }) : undefined
                            }
                        >
                            {refusalCode && (
                                <Banner
                                    tone="danger"
                                    message={describeRefusal(t, refusalCode)}
                                />
                            )}
                            <NameField control={form.control} />
                            <BioField control={form.control} />
                        </Section>
                        <InterestsSection control={form.control} />
                        <Section title={t("profile.visibility.title")}>
                            <VisibilitySettings />
                        </Section>
                    </>
                )}
            </QueryView>
            {unconfirmedText && (
                <ConfirmSheet
                    title={t("profile.edit.reviewTitle")}
                    message={t("profile.edit.reviewMessage")}
                    confirmLabel={t("profile.edit.reviewConfirm")}
                    cancelLabel={t("profile.edit.keepEditing")}
                    onConfirm={() => form.saveText(unconfirmedText)}
                    onClose={form.cancelSave}
                />
            )}
            <DiscardGuard isEnabled={form.hasChanges} />
        </Page>
    );
}
