import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { createMeetupFixture, getTimeInMinutes } from "../support/meetup";
import { createModerator } from "../support/moderation";

const reminderLeadMs = 15 * 60_000;

/** Launches the app with an armed timer, and waits for its reminder. */
async function launchWithTimer() {
    const fixture = await createMeetupFixture(server);
    const meetup = await fixture.planMeetup({
        timerDeadline: getTimeInMinutes(120),
    });
    const app = await launchApp({ user: fixture.lena });
    const reminderId = `timer:${meetup.id}`;
    const getReminder = () =>
        app.services.reminders.remindersById.get(reminderId);
    await waitFor(() => expect(getReminder()).toBeDefined());
    return {
        ...app,
        lena: fixture.lena,
        getReminder,
        deadline: Date.parse(meetup.timer.deadline),
        getActionId: (title) =>
            getReminder().actions.find((action) => action.title === title).id,
        tapReminder: (actionId?) =>
            act(() =>
                app.services.push.taps.emit({ id: reminderId, actionId }),
            ),
        loadTimer: async () =>
            (await fixture.lena.get(`/meetups/${meetup.id}`)).timer,
    };
}

test("the reminder's I'm okay disarms the timer and removes the reminder", async () => {
    const app = await launchWithTimer();
    expect(app.getReminder().dueAt).toBe(app.deadline - reminderLeadMs);

    app.tapReminder(app.getActionId("I'm okay"));

    await screen.findByText(/The timer is off/);
    expect(await app.loadTimer()).toBeUndefined();
    await waitFor(() => expect(app.getReminder()).toBeUndefined());
});

test("the reminder's Extend moves the deadline and the reminder", async () => {
    const app = await launchWithTimer();
    const expectedDeadline = app.deadline + 60 * 60_000;

    app.tapReminder(app.getActionId("Extend"));
    await pressControl(/^Extend to/);

    await waitFor(() =>
        expect(app.getReminder()?.dueAt).toBe(
            expectedDeadline - reminderLeadMs,
        ),
    );
    expect(Date.parse((await app.loadTimer()).deadline)).toBe(expectedDeadline);
});

test("I'm okay without a connection says that friends will be alerted", async () => {
    const app = await launchWithTimer();
    app.setOnline(false);
    await openTab("Safety");

    await pressControl("I'm okay");

    expect(
        await screen.findByText(
            /expect your friends to be alerted at \d\d:\d\d/,
        ),
    ).toBeOnTheScreen();
    expect(app.getReminder()).toBeDefined();
});

test("a fired timer offers its alert instead of I'm okay", async () => {
    const app = await launchWithTimer();
    app.tapReminder();

    await server.advanceClock(121 * 60);

    expect(
        await screen.findByRole("button", { name: "Open the alert" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "I'm okay" })).toBeNull();
});

test("an earlier reminder's I'm okay leaves an extended timer armed", async () => {
    const app = await launchWithTimer();
    const earlierActionId = app.getActionId("I'm okay");
    await openTab("Safety");
    await pressControl("Extend");
    await pressControl(/^Extend to/);
    await screen.findByText(/^Your timer is set for/);

    app.tapReminder(earlierActionId);

    await screen.findByText("With Jonas");
    await pressControl("Extend");
    expect(await app.loadTimer()).toMatchObject({ state: "armed" });
});

test("a banned member confirms her timer from the ban notice", async () => {
    const app = await launchWithTimer();
    const moderator = await createModerator(server);
    await moderator.post(`/moderation/members/${app.lena.id}/ban`, {
        reason: "scam",
    });
    await screen.findByText("Your account is suspended");

    await pressControl("I'm okay");

    await screen.findByText(/The timer is off/);
    expect(await app.loadTimer()).toBeUndefined();
});

async function launchIntoTimerSheet(fixture, meetup, prepareServices?) {
    const app = await launchApp({ user: fixture.lena, prepareServices });
    await openTab("Safety");
    act(() =>
        app.services.push.taps.emit({
            id: "remote",
            data: { type: "meetup", resourceId: meetup.id },
        }),
    );
    await pressControl(/^Set a safety timer/);
    return app;
}

test("a timer can be armed after the other member blocks", async () => {
    const fixture = await createMeetupFixture(server);
    const meetup = await fixture.planMeetup();
    await fixture.jonas.put(`/blocks/${fixture.lena.id}`);
    await launchIntoTimerSheet(fixture, meetup);

    await pressControl(/^Set timer for/);

    expect(await screen.findByText(/^Your timer is set for/)).toBeOnTheScreen();
});

test("arming without a trusted friend warns first and leads to the friend list", async () => {
    const fixture = await createMeetupFixture(server);
    await fixture.lena.delete(`/trusted-friends/${fixture.friend.id}`);
    await launchIntoTimerSheet(fixture, await fixture.planMeetup());
    await screen.findByText(/nobody would be alerted/);

    await pressControl("Add one");

    expect(
        await screen.findByRole("heading", { name: "Trusted friends" }),
    ).toBeOnTheScreen();
});

test("the reminder warning ends once notifications are allowed in the settings app", async () => {
    const fixture = await createMeetupFixture(server);
    const app = await launchIntoTimerSheet(
        fixture,
        await fixture.planMeetup(),
        ({ push }) => {
            push.permission = "blocked";
        },
    );
    await screen.findByText(/^Notifications are off, so you won't be reminded/);

    app.services.push.permission = "granted";
    app.setForeground(true);

    await waitFor(() =>
        expect(
            screen.queryByText(
                /^Notifications are off, so you won't be reminded/,
            ),
        ).not.toBeOnTheScreen(),
    );
});

test("a refused reminder is scheduled on return to the app", async () => {
    const { lena, planMeetup } = await createMeetupFixture(server);
    await planMeetup({ timerDeadline: getTimeInMinutes(120) });
    const app = await launchApp({
        user: lena,
        prepareServices: ({ reminders }) =>
            jest
                .spyOn(reminders, "scheduleReminder")
                .mockRejectedValue(new Error("not authorized")),
    });
    const { reminders } = app.services;
    await waitFor(() => expect(reminders.scheduleReminder).toHaveBeenCalled());
    app.setOnline(false);

    reminders.scheduleReminder.mockRestore();
    app.setForeground(false);
    app.setForeground(true);

    await waitFor(() => expect(reminders.remindersById.size).toBe(1));
});
