import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useProfileStatus } from "@/screens/profile/useProfileStatus";
import { useNavigation } from "@react-navigation/native";

/** Says why others cannot see the member, unless that is her own choice or the trial. */
export function ProfileReviewBanner() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    switch (useProfileStatus()) {
        case "pending":
            return (
                <Banner
                    icon="hourglass-top"
                    message={t("companion.home.profileInReview")}
                />
            );
        case "rejected":
        case "needsPhoto":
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
        case "needsLocation":
            return (
                <Banner
                    icon="near-me"
                    message={t("profile.status.needsLocation.message")}
                    action={{
                        label: t("profile.status.chooseLocation"),
                        onPress: () =>
                            navigation.navigate("Tabs", { screen: "Discover" }),
                    }}
                />
            );
        default:
            return null;
    }
}
