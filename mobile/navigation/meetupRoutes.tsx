import type { AccountStage } from "@/store/accountSlice";

export type MeetupRoutes = {
    MeetupPlanner: {
        connectionId?: string;
        venueId?: string;
        meetupId?: string;
    };
    MeetupDetail: { meetupId: string };
    CheckIn: { venueId?: string; meetupId?: string };
};

export function renderMeetupScreens(stage: AccountStage) {
    return null;
}
