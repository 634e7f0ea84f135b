import type { Meetup } from "@/api/generated";
import { Card } from "@/components/Card/Card";
import { Icon } from "@/components/Icon/Icon";
import { Touchable } from "@/components/Touchable/Touchable";
import { formatDayAndTime, formatTime } from "@/localization/format";
import type { Translate } from "@/localization/translator";
import { useTranslation } from "@/localization/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { selectOpenMeetups } from "@/store/meetupsSlice";
import { createThemedStyles, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { MeetupActionButton } from "./MeetupActionButton";
import { hasPendingMessages, isShownInChat } from "./meetupRules";
import { MeetupSummary } from "./MeetupSummary";
import { PrivateNote } from "./PrivateNote";

/** The open meetups of one connection. */
export function ChatMeetupCards({ connectionId }: { connectionId: string }) {
    const styles = useStyles();
    const meetups = useAppSelector(selectOpenMeetups).filter(
        (meetup) =>
            meetup.connectionId === connectionId && isShownInChat(meetup),
    );
    if (meetups.length === 0) {
        return null;
    }
    return (
        <View style={styles.cards}>
            {meetups.map((meetup) => (
                <ChatMeetupCard key={meetup.id} meetup={meetup} />
            ))}
        </View>
    );
}

function ChatMeetupCard({ meetup }: { meetup: Meetup }) {
    const { t, locale } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const label = [
        t(`meetups.state.${meetup.state}`),
        formatDayAndTime(meetup.startsAt, locale),
        meetup.place.name,
    ].join(", ");
    return (
        <Card>
            <Touchable
                label={label}
                onPress={() =>
                    navigation.navigate("MeetupDetail", { meetupId: meetup.id })
                }
                style={styles.link}
            >
                <View style={styles.summary}>
                    <MeetupSummary meetup={meetup} />
                </View>
                <Icon name="chevron-right" color="textMuted" />
            </Touchable>
            <View style={styles.privateNote}>
                <PrivateNote
                    text={t("meetups.card.private", {
                        details: formatPrecautions(meetup, t),
                    })}
                />
            </View>
            <MeetupActionButton meetup={meetup} isCompact />
        </Card>
    );
}

function formatPrecautions(meetup: Meetup, t: Translate): string {
    const friendsText = formatFriendDelivery(meetup, t);
    return meetup.timer?.state === "armed"
        ? `${friendsText} · ${t("meetups.card.timer", { time: formatTime(meetup.timer.deadline) })}`
        : friendsText;
}

function formatFriendDelivery(meetup: Meetup, t: Translate): string {
    const friends = meetup.notifiedFriends;
    const failedCount = friends.filter(
        ({ status }) => status === "failed",
    ).length;
    if (friends.length === 0) {
        return t("meetups.card.noFriends");
    }
    if (meetup.needsConfirmation) {
        return t("meetups.card.friendsOutdated");
    }
    if (failedCount > 0) {
        return t("meetups.card.friendsFailed", { count: failedCount });
    }
    if (hasPendingMessages(meetup)) {
        return t("meetups.card.friendsPending");
    }
    return meetup.confirmed
        ? t("meetups.card.friendsSent", { count: friends.length })
        : t("meetups.card.cancellationSent");
}

const useStyles = createThemedStyles((colors) => ({
    cards: { gap: spacing.md, paddingVertical: spacing.sm },
    link: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    summary: { flex: 1 },
    privateNote: {
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
}));
