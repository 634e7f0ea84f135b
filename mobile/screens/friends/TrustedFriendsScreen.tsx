import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { NotificationPrompt } from "@/components/NotificationPrompt/NotificationPrompt";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ConnectionRequestCard } from "./ConnectionRequestCard";
import { FriendSheet } from "./FriendSheet";
import { maxFriendCount, useTrustedFriends } from "./useTrustedFriends";

export function TrustedFriendsScreen() {
    const { t } = useTranslation();
    const { friends, isLoaded, query } = useTrustedFriends();
    const [selectedId, setSelectedId] = useState<string>();
    const selectedFriend = friends.find(({ id }) => id === selectedId);
    return (
        <Page
            header={<Header title={t("alarm.friends.title")} hasBackButton />}
            footer={
                isLoaded && (
                    <AddFriendActions
                        isFull={friends.length >= maxFriendCount}
                    />
                )
            }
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
                            {friends
                                .filter(
                                    ({ status }) =>
                                        status === "connectionPending",
                                )
                                .map((friend) => (
                                    <ConnectionRequestCard
                                        key={friend.id}
                                        friend={friend}
                                    />
                                ))}
                            <Section
                                title={t("alarm.friends.count", {
                                    friendCount: friends.length,
                                    maxFriendCount,
                                })}
                                description={t("alarm.friends.description")}
                            >
                                <ListCard>
                                    {friends.map(
                                        ({ id, name, phone, status }) => (
                                            <ListRow
                                                key={id}
                                                leading={<Avatar name={name} />}
                                                title={name}
                                                subtitle={`${phone}\n${t(`alarm.friends.statuses.${status}`)}`}
                                                isDanger={status === "optedOut"}
                                                onPress={() =>
                                                    setSelectedId(id)
                                                }
                                            />
                                        ),
                                    )}
                                </ListCard>
                            </Section>
                            <NotificationPrompt
                                message={t("alarm.friends.notifications")}
                            />
                        </>
                    )
                }
            </QueryView>
            {selectedFriend && (
                <FriendSheet
                    friend={selectedFriend}
                    onClose={() => setSelectedId(undefined)}
                />
            )}
        </Page>
    );
}

function AddFriendActions({ isFull }: { isFull: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (isFull) {
        return (
            <Text variant="caption" color="textMuted" isCentered>
                {t("errors.friend_limit")}
            </Text>
        );
    }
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
