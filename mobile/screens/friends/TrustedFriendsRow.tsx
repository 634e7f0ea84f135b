import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { maxFriendCount, useTrustedFriends } from "./useTrustedFriends";

export function TrustedFriendsRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { friends, isLoaded } = useTrustedFriends();
    const changedFriend = friends.find(
        ({ status }) => status === "optedOut" || status === "connectionPending",
    );
    const subtitle = changedFriend
        ? t(
              changedFriend.status === "optedOut"
                  ? "alarm.rows.friendOptedOut"
                  : "alarm.rows.friendPending",
              {
                  name: changedFriend.name,
              },
          )
        : t("alarm.friends.count", {
              friendCount: friends.length,
              maxFriendCount,
          });
    return (
        <ListRow
            icon="people"
            title={t("alarm.friends.title")}
            subtitle={isLoaded ? subtitle : undefined}
            onPress={() => navigation.navigate("TrustedFriends")}
        />
    );
}
