import type { Meetup } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { formatDayAndTime, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { MeetupActionButton } from "./MeetupActionButton";
import { MeetupStateBadge } from "./MeetupStateBadge";
import { PlanHero } from "./PlanHero";
import { usePartnerQuery } from "./usePartnerQuery";

/** The shared plan with the member's next step. */
export function PlanCard({ meetup }: { meetup: Meetup }) {
    const { t } = useTranslation();
    const { partner, place, checkIn, state } = meetup;
    const isActive = useAppSelector(selectAccountStage) === "active";
    const isCancelled = state === "cancelled";
    const photoUrl = usePartnerQuery(meetup.connectionId, {
        skip: !isActive || isCancelled,
    }).currentData?.partner.photoUrl;
    return (
        <PlanHero
            badge={<MeetupStateBadge state={state} />}
            person={partner && { name: partner.name, photoUrl }}
            startsAt={meetup.startsAt}
            placeName={place.name}
            placeDetails={[
                place.isSafeVenue && t("meetups.safeVenue"),
                place.address,
            ]
                .filter(Boolean)
                .join("\n")}
            isCancelled={isCancelled}
        >
            {checkIn?.completedAt && (
                <Banner
                    icon="done-all"
                    message={t("meetups.detail.checkedIn", {
                        time: formatTime(checkIn.completedAt),
                    })}
                />
            )}
            {meetup.canChange && place.venueId && !place.isSafeVenue && (
                <Banner tone="warning" message={t("errors.venue_inactive")} />
            )}
            {meetup.needsConfirmation && <ConfirmationBanner meetup={meetup} />}
            <MeetupActionButton meetup={meetup} />
        </PlanHero>
    );
}

function ConfirmationBanner({
    meetup: { confirmed, state },
}: {
    meetup: Meetup;
}) {
    const { t, locale } = useTranslation();
    if (!confirmed) {
        return <Banner message={t("meetups.detail.invited")} />;
    }
    const messageKey =
        state === "cancelled"
            ? "meetups.detail.cancelledUnconfirmed"
            : "meetups.detail.changed";
    return (
        <Banner
            tone="warning"
            message={t(messageKey, {
                time: formatDayAndTime(confirmed.startsAt, locale),
                place: confirmed.place.name,
            })}
        />
    );
}
