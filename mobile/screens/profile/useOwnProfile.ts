import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { isUpload, type ProfilePhoto } from "@/store/profileChanges";
import { selectEditedProfile } from "@/store/profileSlice";

/** Returns a function that gives the URL of a stored photo, or the local file of a queued one. */
export function usePhotoUrl(): (photo: ProfilePhoto) => string {
    const { photos } = useServices();
    return (photo) =>
        isUpload(photo) ? photos.getPhotoUri(photo.fileName) : photo.url;
}

/** The member's own name and first photo, from stored state. Both are undefined until they are known. */
export function useOwnProfile(): { displayName?: string; photoUrl?: string } {
    const { displayName, photos } = useAppSelector(selectEditedProfile);
    const getPhotoUrl = usePhotoUrl();
    const [firstPhoto] = photos;
    return {
        displayName: displayName || undefined,
        photoUrl: firstPhoto && getPhotoUrl(firstPhoto),
    };
}
