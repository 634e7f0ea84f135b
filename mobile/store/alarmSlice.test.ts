import {
    alarmAccepted,
    alarmClosed,
    alarmReducer,
    alarmTriggered,
    alarmWithdrawn,
    countdownCancelled,
    positionMeasured,
} from "./alarmSlice";

const reduceActions = (...actions) =>
    actions.reduce(alarmReducer, undefined).queue;

const triggerAlarm = (id, isTest = false) =>
    alarmTriggered({ id, isTest, triggeredAt: 0 });

const sendAlarm = (id, isTest = false) => [
    triggerAlarm(id, isTest),
    alarmAccepted({ requestId: id, alarmId: id }),
];

const measurePosition = (measuredAt) =>
    positionMeasured({ lat: 48, lng: 11, accuracyMeters: 5, measuredAt });

test("a withdrawal stays queued when another alarm is triggered and cancelled", () => {
    const { withdrawnIds } = reduceActions(
        triggerAlarm("first"),
        alarmWithdrawn("first"),
        triggerAlarm("second"),
        countdownCancelled(),
    );

    expect(withdrawnIds).toEqual(["first"]);
});

test("cancelling a countdown returns to the sent alarm", () => {
    const { alarms } = reduceActions(
        ...sendAlarm("first"),
        triggerAlarm("second"),
        countdownCancelled(),
    );

    expect(alarms).toMatchObject([{ id: "first", phase: "sent" }]);
});

test("ending an alarm does not resume the position updates of an earlier one", () => {
    const { alarms } = reduceActions(
        ...sendAlarm("test", true),
        ...sendAlarm("real"),
        alarmClosed("real"),
    );

    expect(alarms).toEqual([]);
});

test.each([
    ["test", true, 0],
    ["real", false, 1],
])(
    "after 10 minutes, a %s alarm (isTest %s) leaves %i alarms tracked",
    (id, isTest, expectedCount) => {
        const { alarms } = reduceActions(
            ...sendAlarm(id, isTest),
            measurePosition(10 * 60_000 + 1),
        );

        expect(alarms).toHaveLength(expectedCount);
    },
);
