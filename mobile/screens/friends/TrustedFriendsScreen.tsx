import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { NotificationPrompt } from "@/components/NotificationPrompt/NotificationPrompt";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { FriendList } from "./FriendList";
import { maxFriendCount, useTrustedFriends } from "./useTrustedFriends";

export function TrustedFriendsScreen() {
    const { t } = useTranslation();
    const { friends, isLoaded, query } = useTrustedFriends();
    const hasLargeText = useHasLargeText();
    const isFull = friends.length >= maxFriendCount;
    const addButtons = isLoaded && !isFull && <AddFriendButtons />;
    return (
        <Page
            header={<Header title={t("alarm.friends.title")} hasBackButton />}
            footer={!hasLargeText && addButtons}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeletonHeights={[56, 200]}>
                {() =>
                    friends.length === 0 ? (
                        <StateView
                            icon="people"
                            title={t("alarm.friends.emptyTitle")}
                            message={t("alarm.friends.emptyMessage")}
                        />
                    ) : (
                        <>
                            <FriendList friends={friends} />
                            <NotificationPrompt
                                message={t("alarm.friends.notifications")}
                            />
                        </>
                    )
                }
            </QueryView>
            {hasLargeText && addButtons}
            {isFull && (
                <Text variant="caption" color="textMuted" isCentered>
                    {t("errors.friend_limit")}
                </Text>
            )}
        </Page>
    );
}

function AddFriendButtons() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <Button
                icon="contacts"
                label={t("alarm.friends.fromContacts")}
                onPress={() => navigation.navigate("ContactList")}
            />
            <Button
                variant="secondary"
                icon="dialpad"
                label={t("alarm.friends.typeNumber")}
                onPress={() => navigation.navigate("AddFriend")}
            />
        </>
    );
}
