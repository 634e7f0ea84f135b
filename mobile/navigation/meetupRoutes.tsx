import { CheckInScreen } from "@/screens/meetups/checkIn/CheckInScreen";
import { MeetupDetailScreen } from "@/screens/meetups/MeetupDetailScreen";
import { MeetupOutcomeScreen } from "@/screens/meetups/MeetupOutcomeScreen";
import { MeetupPlannerScreen } from "@/screens/meetups/planner/MeetupPlannerScreen";
import { SharedMeetupScreen } from "@/screens/meetups/SharedMeetupScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type MeetupRoutes = {
    MeetupPlanner: {
        connectionId?: string;
        venueId?: string;
        meetupId?: string;
    };
    MeetupDetail: {
        meetupId: string;
        /** The button of the timer's reminder that opened the screen. */
        reminderActionId?: string;
    };
    MeetupOutcome: { meetupId: string };
    CheckIn: { venueId?: string; meetupId?: string };
    SharedMeetup: { shareId: string };
};

export function renderMeetupScreens(stage: AccountStage) {
    return (
        <>
            {stage !== "signedOut" && (
                <>
                    <Stack.Screen
                        name="MeetupDetail"
                        component={MeetupDetailScreen}
                        getId={({ params }) => params.meetupId}
                    />
                    <Stack.Screen
                        name="SharedMeetup"
                        component={SharedMeetupScreen}
                        getId={({ params }) => params.shareId}
                    />
                </>
            )}
            {stage === "active" && (
                <>
                    <Stack.Screen
                        name="MeetupPlanner"
                        component={MeetupPlannerScreen}
                    />
                    <Stack.Screen
                        name="MeetupOutcome"
                        component={MeetupOutcomeScreen}
                    />
                    <Stack.Screen name="CheckIn" component={CheckInScreen} />
                </>
            )}
        </>
    );
}
