import type { Meetup } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { CancelMeetupSheet } from "./CancelMeetupSheet";
import { MeetupPrecautions } from "./MeetupPrecautions";
import { PlanCard } from "./PlanCard";
import { TimerCard } from "./timer/TimerCard";
import { useMeetup } from "./useMeetup";

export function MeetupDetailScreen({
    route,
    navigation,
}: ScreenProps<"MeetupDetail">) {
    const { t } = useTranslation();
    const query = useMeetup(route.params.meetupId);
    const name = query.data?.partner?.name;
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    hasEmergencyButton
                    title={
                        name
                            ? t("meetups.detail.titleWith", { name })
                            : t("meetups.detail.title")
                    }
                />
            }
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeletonHeights={[250, 170, 110]}>
                {(meetup) => (
                    <>
                        {query.isError && (
                            <Banner
                                icon="cloud-off"
                                tone="warning"
                                message={t("meetups.detail.stored")}
                            />
                        )}
                        {meetup.timer && (
                            <TimerCard
                                meetupId={meetup.id}
                                timer={meetup.timer}
                                reminderActionId={route.params.reminderActionId}
                                onReminderActionHandled={() =>
                                    navigation.setParams({
                                        reminderActionId: undefined,
                                    })
                                }
                            />
                        )}
                        <PlanCard meetup={meetup} />
                        <MeetupPrecautions meetup={meetup} />
                        <MeetupOptions meetup={meetup} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}

function MeetupOptions({ meetup }: { meetup: Meetup }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
    const isActive = useAppSelector(selectAccountStage) === "active";
    const { venueId } = meetup.place;
    const params = { meetupId: meetup.id };
    const canChange = meetup.canChange && meetup.state === "planned";
    const rows = [
        meetup.canSetOutcome && (
            <ListRow
                key="outcome"
                icon="rate-review"
                title={t("meetups.outcome.rowTitle")}
                subtitle={t(
                    meetup.outcome
                        ? `meetups.outcome.${meetup.outcome}`
                        : "meetups.outcome.rowSubtitle",
                )}
                onPress={() => navigation.navigate("MeetupOutcome", params)}
            />
        ),
        venueId && (
            <ListRow
                key="venue"
                icon="map"
                title={t("meetups.detail.openVenue")}
                onPress={() => navigation.navigate("VenueDetail", { venueId })}
            />
        ),
        canChange && (
            <ListRow
                key="change"
                icon="edit-calendar"
                title={t("meetups.detail.change")}
                onPress={() => navigation.navigate("MeetupPlanner", params)}
            />
        ),
    ].filter(Boolean);
    if (!isActive) {
        return null;
    }
    return (
        <>
            {rows.length > 0 && (
                <Section title={t("meetups.detail.optionsTitle")}>
                    <ListCard>{rows}</ListCard>
                </Section>
            )}
            {canChange && (
                <Button
                    variant="muted"
                    icon="event-busy"
                    label={t("meetups.cancel.open")}
                    onPress={() => setIsCancelSheetOpen(true)}
                />
            )}
            {isCancelSheetOpen && (
                <CancelMeetupSheet
                    meetup={meetup}
                    onClose={() => setIsCancelSheetOpen(false)}
                />
            )}
        </>
    );
}
