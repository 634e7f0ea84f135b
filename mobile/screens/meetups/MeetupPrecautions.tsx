import type { Meetup, NotifiedFriend } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { ListCard } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { SafeWordReveal } from "@/screens/venues/SafeWordReveal";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { canArmTimer } from "./meetupRules";
import { TimerSheet } from "./timer/TimerSheet";

const deliveryIcons = {
    pending: { name: "schedule", color: "textMuted" },
    sent: { name: "check", color: "primary" },
    failed: { name: "error-outline", color: "dangerText" },
} as const;

/** The member's private side of a meetup: notified friends, safe word, and arming the timer. */
export function MeetupPrecautions({ meetup }: { meetup: Meetup }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isActive = useAppSelector(selectAccountStage) === "active";
    const [isTimerSheetOpen, setIsTimerSheetOpen] = useState(false);
    const now = useNow(60_000);
    const { confirmed, notifiedFriends } = meetup;
    const { venueId, safeWord, name } = (confirmed ?? meetup).place;
    const isUnderWay =
        meetup.state === "checkedIn" ||
        (meetup.state === "planned" && meetup.canChange);
    const rows = [
        ...notifiedFriends.map((friend) => (
            <FriendRow
                key={friend.id}
                friend={friend}
                sentStatus={getSentStatus(meetup)}
            />
        )),
        isActive && isUnderWay && (
            <ListRow
                key="friends"
                icon="group-add"
                title={t(
                    notifiedFriends.length > 0
                        ? "meetups.detail.editFriends"
                        : "meetups.detail.tellFriends",
                )}
                onPress={() =>
                    navigation.navigate("MeetupPlanner", {
                        meetupId: meetup.id,
                    })
                }
            />
        ),
        canArmTimer(meetup, now) && (
            <ListRow
                key="timer"
                icon="timer"
                title={t("meetups.timer.armTitle")}
                subtitle={t("meetups.timer.summary")}
                onPress={() => setIsTimerSheetOpen(true)}
            />
        ),
        venueId && safeWord && (
            <SafeWordReveal
                key="safeWord"
                venueId={venueId}
                cachedSafeWord={safeWord}
                venueName={venueId === meetup.place.venueId ? undefined : name}
            />
        ),
    ].filter(Boolean);
    if (rows.length === 0) {
        return null;
    }
    return (
        <Section title={t("meetups.privateTitle")}>
            <ListCard>{rows}</ListCard>
            {confirmed && isTimerSheetOpen && (
                <TimerSheet
                    meetupId={meetup.id}
                    mode="arm"
                    from={confirmed.startsAt}
                    onClose={() => setIsTimerSheetOpen(false)}
                />
            )}
        </Section>
    );
}

/** Returns what a friend's delivered message said. */
function getSentStatus({ confirmed, needsConfirmation }: Meetup) {
    if (!confirmed) {
        return "cancellationSent";
    }
    return needsConfirmation ? "outdated" : "sent";
}

function FriendRow({
    friend,
    sentStatus,
}: {
    friend: NotifiedFriend;
    sentStatus: ReturnType<typeof getSentStatus>;
}) {
    const { t } = useTranslation();
    const status = friend.status === "sent" ? sentStatus : friend.status;
    return (
        <ListRow
            leading={<Avatar name={friend.name} />}
            title={friend.name}
            subtitle={t(`meetups.delivery.${status}`)}
            trailing={<Icon {...deliveryIcons[friend.status]} />}
        />
    );
}
