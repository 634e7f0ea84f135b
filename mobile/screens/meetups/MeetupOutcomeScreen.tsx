import {
    type Meetup,
    type MeetupOutcome,
    useSetMeetupOutcomeMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import type { IconName } from "@/components/Icon/Icon";
import { ListRow } from "@/components/ListRow/ListRow";
import { MonaAvatar } from "@/components/MonaAvatar/MonaAvatar";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useGoBack } from "@/navigation/useGoBack";
import { useNavigation } from "@react-navigation/native";
import { PrivateNote } from "./PrivateNote";
import { TimerCard } from "./timer/TimerCard";
import { useMeetup } from "./useMeetup";

const outcomeOptions: { outcome: MeetupOutcome; icon: IconName }[] = [
    { outcome: "good", icon: "sentiment-very-satisfied" },
    { outcome: "neutral", icon: "sentiment-neutral" },
    { outcome: "bad", icon: "sentiment-dissatisfied" },
];

export function MeetupOutcomeScreen({ route }: ScreenProps<"MeetupOutcome">) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const query = useMeetup(route.params.meetupId);
    return (
        <Page
            header={<Header hasBackButton hasEmergencyButton />}
            footer={
                query.data?.outcome && (
                    <Button label={t("common.done")} onPress={goBack} />
                )
            }
        >
            <Text variant="title">{t("meetups.outcome.title")}</Text>
            <PrivateNote text={t("meetups.outcome.private")} />
            <QueryView query={query} skeletonHeights={[194, 194]}>
                {(meetup) => (
                    <>
                        <OutcomeOptions meetup={meetup} />
                        {meetup.timer && (
                            <TimerCard
                                meetupId={meetup.id}
                                timer={meetup.timer}
                            />
                        )}
                        <FollowUpOptions meetup={meetup} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}

function OutcomeOptions({ meetup }: { meetup: Meetup }) {
    const { t } = useTranslation();
    const [setOutcome, { error, isLoading, originalArgs }] =
        useSetMeetupOutcomeMutation();
    const selectedOutcome = isLoading
        ? originalArgs?.body.outcome
        : meetup.outcome;
    return (
        <>
            <ListCard>
                {outcomeOptions.map(({ outcome, icon }) => (
                    <ListRow
                        key={outcome}
                        icon={icon}
                        title={t(`meetups.outcome.${outcome}`)}
                        selection={{
                            role: "radio",
                            isSelected: outcome === selectedOutcome,
                        }}
                        onPress={() =>
                            setOutcome({ id: meetup.id, body: { outcome } })
                        }
                    />
                ))}
            </ListCard>
            <ErrorBanner error={error} />
        </>
    );
}

function FollowUpOptions({ meetup: { partner, outcome } }: { meetup: Meetup }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reportMember, blockMember } = useMemberActions();
    const reply = outcome && t(`meetups.outcome.reply.${outcome}`);
    useAnnouncement(reply);
    return (
        <Section
            title={reply ?? t("meetups.outcome.followUp")}
            description={
                outcome === "bad" ? t("meetups.outcome.support") : undefined
            }
        >
            <ListCard>
                <ListRow
                    leading={<MonaAvatar size={40} />}
                    title={t("meetups.outcome.talk")}
                    onPress={() =>
                        navigation.navigate("Conversation", { isSpoken: false })
                    }
                />
                <ListRow
                    icon="local-taxi"
                    title={t("meetups.outcome.taxi")}
                    onPress={() => navigation.navigate("Taxi")}
                />
                {outcome === "bad" && (
                    <ListRow
                        icon="support-agent"
                        title={t("meetups.outcome.helplines")}
                        onPress={() => navigation.navigate("Helplines")}
                    />
                )}
                {partner && (
                    <ListRow
                        icon="outlined-flag"
                        trailing={false}
                        title={t("meetups.outcome.report", {
                            name: partner.name,
                        })}
                        onPress={() => reportMember(partner)}
                    />
                )}
                {partner && (
                    <ListRow
                        isDanger
                        icon="block"
                        trailing={false}
                        title={t("meetups.outcome.block", {
                            name: partner.name,
                        })}
                        onPress={() => blockMember(partner)}
                    />
                )}
            </ListCard>
        </Section>
    );
}
