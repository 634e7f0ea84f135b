import type { NotificationTap } from "@/services/push/PushService";
import { z } from "zod";
import type { RootStackParams } from "./routes";

type NotificationRoute = {
    [Name in keyof RootStackParams]: {
        name: Name;
        params?: RootStackParams[Name];
    };
}[keyof RootStackParams];

type RouteBuilders = Partial<
    Record<string, (id: string, actionId?: string) => NotificationRoute>
>;

/** By the `type` of a push. The argument is its `resourceId`. */
const pushRoutes: RouteBuilders = {
    message: (connectionId) => ({ name: "Chat", params: { connectionId } }),
    match: (connectionId) => ({ name: "Chat", params: { connectionId } }),
    alarm: (alertId) => ({ name: "Alert", params: { alertId } }),
    review: () => ({ name: "ProfileEdit" }),
    report: () => ({ name: "OwnReports" }),
    account: () => ({ name: "Verification" }),
    friend: () => ({ name: "TrustedFriends" }),
    meetup: (meetupId) => ({ name: "MeetupDetail", params: { meetupId } }),
    sharedMeetup: (shareId) => ({ name: "SharedMeetup", params: { shareId } }),
};

/** By the prefix of a reminder's ID, `<prefix>:<argument>`. */
const reminderRoutes: RouteBuilders = {
    alarm: () => ({ name: "AlarmStatus" }),
    timer: (meetupId, reminderActionId) => ({
        name: "MeetupDetail",
        params: { meetupId, reminderActionId },
    }),
};

const pushDataSchema = z.object({
    type: z.string(),
    resourceId: z.string().default(""),
});

/** Returns undefined for a notification that this release does not know. */
export function getNotificationRoute({
    id,
    data,
    actionId,
}: NotificationTap): NotificationRoute | undefined {
    const pushData = pushDataSchema.safeParse(data).data;
    if (pushData) {
        return pushRoutes[pushData.type]?.(pushData.resourceId);
    }
    const [prefix = "", argument = ""] = id.split(":");
    return reminderRoutes[prefix]?.(argument, actionId);
}
