import type { TrustedFriend } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Banner } from "@/components/Banner/Banner";
import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { ConnectionRequestCard } from "./ConnectionRequestCard";
import { FriendSheet } from "./FriendSheet";
import { getDisplayStatus } from "./getDisplayStatus";
import { maxFriendCount } from "./useTrustedFriends";

/** The friends, below the failures and requests that need the member's action. */
export function FriendList({ friends }: { friends: TrustedFriend[] }) {
    const { t } = useTranslation();
    const [selectedId, setSelectedId] = useState<string>();
    const selectedFriend = friends.find(({ id }) => id === selectedId);
    return (
        <>
            {friends
                .filter(({ hasIntroductionFailed }) => hasIntroductionFailed)
                .map(({ id, name }) => (
                    <Banner
                        key={id}
                        tone="danger"
                        icon="sms-failed"
                        message={t("alarm.friends.failureWarning", { name })}
                        action={{
                            label: t("alarm.friends.checkNumber"),
                            onPress: () => setSelectedId(id),
                        }}
                    />
                ))}
            {friends
                .filter(({ status }) => status === "connectionPending")
                .map((friend) => (
                    <ConnectionRequestCard key={friend.id} friend={friend} />
                ))}
            <Section
                title={t("alarm.friends.count", {
                    friendCount: friends.length,
                    maxFriendCount,
                })}
                description={t("alarm.friends.description")}
            >
                <ListCard>
                    {friends.map((friend) => (
                        <FriendRow
                            key={friend.id}
                            friend={friend}
                            onPress={() => setSelectedId(friend.id)}
                        />
                    ))}
                </ListCard>
            </Section>
            {selectedFriend && (
                <FriendSheet
                    friend={selectedFriend}
                    onClose={() => setSelectedId(undefined)}
                />
            )}
        </>
    );
}

interface FriendRowProps {
    friend: TrustedFriend;
    onPress: () => void;
}

function FriendRow({ friend, onPress }: FriendRowProps) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const status = getDisplayStatus(friend);
    return (
        <ListRow
            leading={!hasLargeText && <Avatar name={friend.name} />}
            title={friend.name}
            subtitle={`${friend.phone}\n${t(`alarm.friends.statuses.${status}`)}`}
            isDanger={status === "optedOut" || status === "introductionFailed"}
            onPress={onPress}
        />
    );
}
