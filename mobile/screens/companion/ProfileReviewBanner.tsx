import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import type { RootState } from "@/store/createStore";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";

/** A profile appears only with approved text and one approved photo. */
function selectReviewState(
    state: RootState,
): "pending" | "rejected" | undefined {
    const profile = state.profile.savedProfile;
    if (!profile) {
        return undefined;
    }
    const photoStatuses = profile.photos.map((photo) => photo.reviewStatus);
    const hasApprovedPhoto = photoStatuses.includes("approved");
    const areAllPhotosRejected =
        photoStatuses.length > 0 &&
        photoStatuses.every((status) => status === "rejected");
    if (profile.reviewStatus === "rejected" || areAllPhotosRejected) {
        return "rejected";
    }
    return profile.reviewStatus === "pending" || !hasApprovedPhoto
        ? "pending"
        : undefined;
}

export function ProfileReviewBanner() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    switch (useAppSelector(selectReviewState)) {
        case "pending":
            return (
                <Banner
                    icon="hourglass-top"
                    message={t("companion.home.profileInReview")}
                />
            );
        case "rejected":
            return (
                <Banner
                    tone="warning"
                    message={t("companion.home.profileRejected")}
                    action={{
                        label: t("companion.home.editProfile"),
                        onPress: () => navigation.navigate("ProfileEdit"),
                    }}
                />
            );
        default:
            return null;
    }
}
