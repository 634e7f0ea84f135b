import { api, useListOpenMeetupsQuery } from "@/api/generated";
import { useServerEvent } from "@/hooks/useServerEvent";
import { hasPendingMessages } from "@/screens/meetups/meetupRules";
import { useTimerReminders } from "@/screens/meetups/timer/useTimerReminders";
import { selectIsSignedIn } from "@/store/accountSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { openMeetupsLoaded, selectOpenMeetups } from "@/store/meetupsSlice";
import { useEffect } from "react";

const deliveryPollingIntervalMs = 3000;
const idlePollingIntervalMs = 60_000;

/** Keeps the stored meetups and their timer reminders current. */
export function MeetupTasks() {
    const dispatch = useAppDispatch();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const meetups = useAppSelector(selectOpenMeetups);
    const pollingIntervalMs = meetups.some(hasPendingMessages)
        ? deliveryPollingIntervalMs
        : idlePollingIntervalMs;
    const { currentData, fulfilledTimeStamp } = useListOpenMeetupsQuery(
        undefined,
        {
            skip: !isSignedIn,
            pollingInterval: meetups.length > 0 ? pollingIntervalMs : 0,
            skipPollingIfUnfocused: true,
        },
    );

    // fulfilledTimeStamp also applies an unchanged list, since a write may have changed the stored one meanwhile.
    useEffect(() => {
        if (currentData) {
            dispatch(openMeetupsLoaded(currentData));
        }
    }, [dispatch, currentData, fulfilledTimeStamp]);

    const refetchMeetups = () =>
        dispatch(api.util.invalidateTags(["Meetups", "Timeline"]));
    useServerEvent("meetup", refetchMeetups);
    useServerEvent("checkin.scan", refetchMeetups);
    // The end of an alarm removes the timer that fired it.
    useServerEvent("alarm", refetchMeetups);
    useTimerReminders(meetups);
    return null;
}
