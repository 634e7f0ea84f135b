import { getErrorMessage } from "@/api/errors";
import type { ReviewStatus } from "@/api/generated";
import type { Translate } from "@/localization/translator";
import { formatReason } from "@/screens/moderation/reasons";
import { isUpload, type ProfilePhoto } from "@/store/profileChanges";

export type PhotoState = ReviewStatus | "uploading" | "waiting" | "refused";

export function getPhotoState(
    photo: ProfilePhoto,
    isSyncWaiting: boolean,
): PhotoState {
    if (!isUpload(photo)) {
        return photo.reviewStatus;
    }
    if (photo.refusalCode) {
        return "refused";
    }
    return isSyncWaiting ? "waiting" : "uploading";
}

export const isApproved = (photo: ProfilePhoto) =>
    !isUpload(photo) && photo.reviewStatus === "approved";

export function describeRefusal(t: Translate, refusalCode: string): string {
    return getErrorMessage({ status: 400, data: { code: refusalCode } }, t);
}

/** Returns why the server refused a photo or a moderator rejected it. */
export function describePhotoProblem(
    t: Translate,
    photo: ProfilePhoto,
): string | undefined {
    return isUpload(photo)
        ? photo.refusalCode && describeRefusal(t, photo.refusalCode)
        : photo.rejectionReason &&
              formatReason(t, "photoRejectionMessages", photo.rejectionReason);
}
