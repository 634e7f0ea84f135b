import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { createMeetupFixture, getTimeInMinutes } from "../support/meetup";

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
        getReminder,
        deadline: Date.parse(meetup.timer.deadline),
        tapReminder: () =>
            act(() => app.services.push.taps.emit({ id: reminderId })),
        loadTimer: async () =>
            (await fixture.lena.get(`/meetups/${meetup.id}`)).timer,
    };
}

test("the reminder leads to I'm okay, which disarms the timer and removes the reminder", async () => {
    const app = await launchWithTimer();
    expect(app.getReminder().dueAt).toBe(app.deadline - reminderLeadMs);

    app.tapReminder();
    await pressControl("I'm okay");

    await screen.findByText(/The timer is off/);
    expect(await app.loadTimer()).toBeUndefined();
    await waitFor(() => expect(app.getReminder()).toBeUndefined());
});

test("Extend moves the deadline and the reminder", async () => {
    const app = await launchWithTimer();
    const expectedDeadline = app.deadline + 60 * 60_000;
    app.tapReminder();

    await pressControl("Extend");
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
