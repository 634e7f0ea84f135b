import {
    type SharedMeetup,
    useAcknowledgeSharedMeetupMutation,
    useGetSharedMeetupQuery,
} from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Banner } from "@/components/Banner/Banner";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Text } from "@/components/Text/Text";
import { formatDay, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useEffect } from "react";

/** A trusted friend's view of a plan that was shared with her. */
export function SharedMeetupScreen({ route }: ScreenProps<"SharedMeetup">) {
    const { t } = useTranslation();
    const { shareId } = route.params;
    const query = useGetSharedMeetupQuery({ id: shareId });
    const [acknowledgePlan] = useAcknowledgeSharedMeetupMutation();
    const isCurrent = query.isSuccess && !query.isFetching;

    // A failure needs no message: the plan then also arrives by SMS.
    useEffect(() => {
        if (isCurrent) {
            void acknowledgePlan({ id: shareId });
        }
    }, [acknowledgePlan, shareId, isCurrent]);

    return (
        <Page
            header={<Header hasBackButton title={t("meetups.shared.header")} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeletonHeights={[120, 200]}>
                {(meetup) => <SharedPlan meetup={meetup} />}
            </QueryView>
        </Page>
    );
}

function SharedPlan({ meetup }: { meetup: SharedMeetup }) {
    const { t, locale } = useTranslation();
    const name = meetup.senderName;
    return (
        <>
            <Avatar name={name} size={64} />
            <Text variant="heading">{t("meetups.shared.title", { name })}</Text>
            {meetup.isCancelled && (
                <Banner
                    tone="warning"
                    icon="event-busy"
                    message={t("meetups.shared.cancelled")}
                />
            )}
            <ListCard>
                <ListRow
                    icon="event"
                    title={formatDay(meetup.startsAt, locale)}
                    subtitle={formatTime(meetup.startsAt)}
                />
                <ListRow
                    icon="place"
                    title={meetup.place}
                    subtitle={meetup.address}
                />
                {meetup.partnerName && (
                    <ListRow
                        icon="person"
                        title={t("meetups.shared.partner", {
                            name: meetup.partnerName,
                        })}
                    />
                )}
            </ListCard>
            <Text color="textMuted">
                {t("meetups.shared.advice", { name })}
            </Text>
        </>
    );
}
