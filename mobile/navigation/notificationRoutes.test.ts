import { getNotificationRoute } from "./notificationRoutes";

test.each([
    ["message", "Chat", { connectionId: "id" }],
    ["match", "Chat", { connectionId: "id" }],
    ["alarm", "Alert", { alertId: "id" }],
    ["review", "ProfileEdit", undefined],
    ["report", "OwnReports", undefined],
    ["account", "Verification", undefined],
    ["friend", "TrustedFriends", undefined],
    ["meetup", "MeetupDetail", { meetupId: "id" }],
    ["sharedMeetup", "SharedMeetup", { shareId: "id" }],
])("a push of type %s opens %s", (type, name, params) => {
    expect(
        getNotificationRoute({
            id: "remote",
            data: { type, resourceId: "id" },
        }),
    ).toEqual({ name, params });
});

test.each([
    ["alarm:unsent", "AlarmStatus", undefined],
    ["timer:id", "MeetupDetail", { meetupId: "id" }],
])("the reminder %s opens %s", (id, name, params) => {
    expect(getNotificationRoute({ id, data: {} })).toEqual({ name, params });
});

test.each([{ type: "future", resourceId: "id" }, { type: 1 }, null])(
    "the unknown data %j opens nothing",
    (data) => {
        expect(getNotificationRoute({ id: "remote", data })).toBeUndefined();
    },
);
