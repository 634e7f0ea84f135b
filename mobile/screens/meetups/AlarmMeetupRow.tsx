import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { useNow } from "@/hooks/useNow";
import { formatTime } from "@/localization/format";
import { SafeWordReveal } from "@/screens/venues/SafeWordReveal";
import { useAppSelector } from "@/store/hooks";
import { selectOpenMeetups } from "@/store/meetupsSlice";
import { findCurrentMeetup } from "./meetupRules";

/** The current meetup and its safe word, from the device's storage. Renders nothing without one. */
export function AlarmMeetupRow() {
    const meetup = findCurrentMeetup(
        useAppSelector(selectOpenMeetups),
        useNow(60_000),
    );
    if (!meetup) {
        return null;
    }
    const { name, address, venueId, safeWord } = meetup.place;
    return (
        <ListCard>
            <ListRow
                icon="place"
                title={name}
                subtitle={[formatTime(meetup.startsAt), address]
                    .filter(Boolean)
                    .join(" · ")}
            />
            {venueId && safeWord && (
                <SafeWordReveal venueId={venueId} cachedSafeWord={safeWord} />
            )}
        </ListCard>
    );
}
