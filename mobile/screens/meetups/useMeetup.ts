import { useGetMeetupQuery } from "@/api/generated";
import { useAppSelector } from "@/store/hooks";
import { selectOpenMeetups } from "@/store/meetupsSlice";

/** Returns a query for QueryView. Its data is the stored meetup if there is one, which also shows offline. */
export function useMeetup(meetupId: string) {
    const query = useGetMeetupQuery({ id: meetupId });
    const storedMeetup = useAppSelector((state) =>
        selectOpenMeetups(state).find(({ id }) => id === meetupId),
    );
    return { ...query, data: storedMeetup ?? query.currentData };
}
