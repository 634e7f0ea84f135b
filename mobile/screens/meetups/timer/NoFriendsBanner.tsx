import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { useNavigation } from "@react-navigation/native";

/** Warns that a timer would reach nobody. Renders nothing for a member with a reachable friend. */
export function NoFriendsBanner() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reachableFriends, isLoaded } = useTrustedFriends();
    if (!isLoaded || reachableFriends.length > 0) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="warning-amber"
            message={t("meetups.timer.noFriends")}
            action={{
                label: t("meetups.timer.addFriend"),
                onPress: () => navigation.navigate("TrustedFriends"),
            }}
        />
    );
}
