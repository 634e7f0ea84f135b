import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import type { ComponentProps } from "react";
import { useMeetup } from "../useMeetup";
import { usePartnerQuery } from "../usePartnerQuery";
import { ConnectionPickerPage } from "./ConnectionPickerPage";
import { PlannerPage } from "./PlannerPage";

export function MeetupPlannerScreen({
    route,
    navigation,
}: ScreenProps<"MeetupPlanner">) {
    const { meetupId, connectionId, venueId } = route.params;
    if (meetupId) {
        return <StoredMeetupPlanner meetupId={meetupId} />;
    }
    if (connectionId) {
        return (
            <NewMeetupPlanner connectionId={connectionId} venueId={venueId} />
        );
    }
    return (
        <ConnectionPickerPage
            onSelect={(id) => navigation.setParams({ connectionId: id })}
        />
    );
}

function NewMeetupPlanner({
    connectionId,
    venueId,
}: {
    connectionId: string;
    venueId?: string;
}) {
    const query = usePartnerQuery(connectionId);
    if (!query.data) {
        return <LoadingPage query={query} />;
    }
    const { displayName, photoUrl } = query.data.partner;
    return (
        <PlannerPage
            connectionId={connectionId}
            partner={{ name: displayName, photoUrl }}
            initialVenueId={venueId}
        />
    );
}

function StoredMeetupPlanner({ meetupId }: { meetupId: string }) {
    const query = useMeetup(meetupId);
    const meetup = query.data;
    const photoUrl = usePartnerQuery(meetup?.connectionId ?? "", {
        skip: !meetup,
    }).currentData?.partner.photoUrl;
    if (!meetup) {
        return <LoadingPage query={query} />;
    }
    return (
        <PlannerPage
            connectionId={meetup.connectionId}
            partner={{ name: meetup.partner?.name ?? "", photoUrl }}
            meetup={meetup}
        />
    );
}

function LoadingPage({
    query,
}: Pick<ComponentProps<typeof QueryView>, "query">) {
    const { t } = useTranslation();
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    title={t("meetups.planner.createTitle")}
                />
            }
        >
            <QueryView query={query} skeletonHeights={[56, 78, 140, 180]}>
                {() => null}
            </QueryView>
        </Page>
    );
}
