import {
    type SharedMeetup,
    useAcknowledgeSharedMeetupMutation,
    useGetSharedMeetupQuery,
} from "@/api/generated";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useEffect } from "react";
import { MeetupStateBadge } from "./MeetupStateBadge";
import { PlanHero } from "./PlanHero";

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
            <QueryView query={query} skeletonHeights={[56, 200]}>
                {(meetup) => <SharedPlan meetup={meetup} />}
            </QueryView>
        </Page>
    );
}

function SharedPlan({ meetup }: { meetup: SharedMeetup }) {
    const { t } = useTranslation();
    const { senderName: name, partnerName, isCancelled } = meetup;
    return (
        <>
            <Text variant="heading">{t("meetups.shared.title", { name })}</Text>
            <PlanHero
                badge={
                    <MeetupStateBadge
                        state={isCancelled ? "cancelled" : "planned"}
                    />
                }
                startsAt={meetup.startsAt}
                placeName={meetup.place}
                placeDetails={meetup.address}
                isCancelled={isCancelled}
            >
                {partnerName && (
                    <Text>
                        {t("meetups.shared.partner", { name: partnerName })}
                    </Text>
                )}
            </PlanHero>
            <Text color="textMuted">
                {t("meetups.shared.advice", { name })}
            </Text>
            <Call112Button variant="dangerOutline" />
        </>
    );
}
