import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { getDisplayStatus } from "./getDisplayStatus";
import { maxFriendCount, useTrustedFriends } from "./useTrustedFriends";

/** The statuses that replace the count, most urgent first. */
const noticeStatuses = [
    "introductionFailed",
    "optedOut",
    "connectionPending",
] as const;

export function TrustedFriendsRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { friends, isLoaded } = useTrustedFriends();
    const [notice] = noticeStatuses.flatMap((status) =>
        friends
            .filter((friend) => getDisplayStatus(friend) === status)
            .map(({ name }) => t(`alarm.friends.notices.${status}`, { name })),
    );
    const countLabel = t("alarm.friends.count", {
        friendCount: friends.length,
        maxFriendCount,
    });
    return (
        <ListRow
            icon="people"
            title={t("alarm.friends.title")}
            subtitle={isLoaded ? (notice ?? countLabel) : undefined}
            isDanger={friends.some((friend) => friend.hasIntroductionFailed)}
            onPress={() => navigation.navigate("TrustedFriends")}
        />
    );
}
