import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
    selectEditedProfile,
    selectIsSyncWaiting,
    selectQueuedChanges,
    selectSavedProfile,
} from "@/store/profileSlice";
import { saveVisibility } from "@/store/profileThunks";
import { VisibilityOptions } from "./VisibilityOptions";

/** Saves a choice at once, and says so while the server still applies the previous one. */
export function VisibilitySettings() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { visibility } = useAppSelector(selectEditedProfile);
    const isLoaded = useAppSelector(selectSavedProfile) !== null;
    const isQueued = useAppSelector(selectQueuedChanges).some(
        ({ kind }) => kind === "visibility",
    );
    const isSyncWaiting = useAppSelector(selectIsSyncWaiting);
    return (
        <>
            <VisibilityOptions
                value={isLoaded || isQueued ? visibility : undefined}
                onChange={(choice) => dispatch(saveVisibility(choice))}
            />
            {isQueued && isSyncWaiting && (
                <Banner
                    tone="warning"
                    icon="cloud-off"
                    message={t("profile.visibility.notApplied")}
                />
            )}
        </>
    );
}
