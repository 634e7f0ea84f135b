import { useGetDiscoverSettingsQuery } from "@/api/generated";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useAppSelector } from "@/store/hooks";
import { selectIsUploadQueued, selectSavedProfile } from "@/store/profileSlice";
import { isApproved } from "./photoState";

export type ProfileStatus =
    | "rejected"
    | "needsPhoto"
    | "pending"
    | "unverified"
    | "hidden"
    | "connections"
    | "needsLocation"
    | "live";

/** Returns the first thing that keeps the saved profile out of Discover, or "live". */
export function useProfileStatus(): ProfileStatus | undefined {
    const profile = useAppSelector(selectSavedProfile);
    const isUploadQueued = useAppSelector(selectIsUploadQueued);
    const isVerified = useIsVerified();
    const { data: settings } = useGetDiscoverSettingsQuery(undefined, {
        skip: !isVerified,
    });
    if (!profile) {
        return undefined;
    }
    const { reviewStatus, photos, visibility } = profile;
    if (reviewStatus === "rejected") {
        return "rejected";
    }
    if (
        !isUploadQueued &&
        photos.every((photo) => photo.reviewStatus === "rejected")
    ) {
        return "needsPhoto";
    }
    if (reviewStatus !== "approved" || !photos.some(isApproved)) {
        return "pending";
    }
    if (!isVerified) {
        return "unverified";
    }
    if (visibility !== "verified") {
        return visibility;
    }
    return settings?.hasLocation === false ? "needsLocation" : "live";
}
