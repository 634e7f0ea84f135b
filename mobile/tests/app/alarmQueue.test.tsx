import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
    annaPhone,
    denizPhone,
    requestPage,
    waitForAlertLink,
} from "../support/alarm";
import {
    expectOneAlertPerFriend,
    launchOnSafetyTab,
    queuedTitle,
    restoreCountdown,
    sendAlarm,
    sentTitle,
    startCountdown,
} from "../support/alarmScreen";
import { pressControl, relaunchApp, server } from "../support/app";
import { network } from "../support/network";
import { signIn } from "../support/onboarding";

const isAlarmRequest = ({ method, url }) =>
    method === "POST" && url.endsWith("/alarms");

const waitForStoredAlarms = (pattern) =>
    waitFor(async () =>
        expect(await AsyncStorage.getItem("persist:alarm")).toMatch(pattern),
    );

const readAlertPage = async () =>
    requestPage(await waitForAlertLink(server, annaPhone));

test("Cancel removes the stored alarm, and nothing is sent", async () => {
    const { user } = await launchOnSafetyTab();
    await startCountdown();
    await waitForStoredAlarms(/countdown/);

    await pressControl("Cancel alarm");

    await waitForStoredAlarms(/"alarms":"\[\]"/);
    expect((await user.get("/alarms")).sent).toEqual([]);
});

test("an app restarted during the countdown still sends the alarm", async () => {
    await launchOnSafetyTab();
    await startCountdown();
    await waitForStoredAlarms(/countdown/);
    restoreCountdown();

    await relaunchApp();

    await screen.findByText(sentTitle);
    await expectOneAlertPerFriend();
});

test("backgrounding the app ends the countdown at once", async () => {
    const { setForeground } = await launchOnSafetyTab();
    await startCountdown();

    setForeground(false);

    expect(screen.queryByText("Cancel alarm")).toBeNull();
    await expectOneAlertPerFriend();
});

test("calling 112 ends the countdown at once", async () => {
    const { services } = await launchOnSafetyTab();
    await startCountdown();

    await pressControl("Call 112");

    expect(screen.queryByText("Cancel alarm")).toBeNull();
    expect(services.links.openedUrls).toEqual(["tel:112"]);
    await expectOneAlertPerFriend();
});

test("with location denied, the alarm is sent without one", async () => {
    await launchOnSafetyTab({
        prepareServices: ({ location }) => (location.permission = "blocked"),
    });

    await sendAlarm();

    await expectOneAlertPerFriend();
    expect(await readAlertPage()).toContain("Location unavailable");
});

test("a hanging location call does not hold up the alarm", async () => {
    await launchOnSafetyTab({
        prepareServices: ({ location }) => (location.isHanging = true),
    });

    await sendAlarm();

    await expectOneAlertPerFriend();
    expect(await screen.findByText(/Location unavailable/)).toBeOnTheScreen();
});

test("a later position reaches the friend's page", async () => {
    const { services } = await launchOnSafetyTab();
    await sendAlarm();
    await screen.findByText(sentTitle);

    act(() => services.location.moveTo(48.15, 11.6));

    await waitFor(
        async () =>
            expect(await readAlertPage()).toContain("48.15000, 11.60000"),
        { interval: 300 },
    );
});

test("a lost response is retried, and gives one alarm and one message per friend", async () => {
    const { user } = await launchOnSafetyTab();
    let attemptCount = 0;
    network.interceptor = async (request, send) => {
        const response = await send();
        if (isAlarmRequest(request) && ++attemptCount === 1) {
            // Past the merge window, only the request's ID can prevent a second alarm.
            await server.advanceClock(180);
            throw new TypeError("Network request failed");
        }
        return response;
    };

    await sendAlarm();

    await screen.findByText("Nobody has confirmed yet");
    expect(attemptCount).toBe(2);
    expect((await user.get("/alarms")).sent).toHaveLength(1);
    await expectOneAlertPerFriend();
});

test("a request without a response shows as queued while it is still open", async () => {
    await launchOnSafetyTab();
    const signals = [];
    network.interceptor = (request, send) => {
        if (!isAlarmRequest(request)) {
            return send();
        }
        signals.push(request.signal);
        return new Promise((_resolve, reject) =>
            request.signal.addEventListener("abort", reject),
        );
    };

    await sendAlarm();

    await screen.findByText(queuedTitle);
    expect(signals.map(({ aborted }) => aborted)).toEqual([false]);
});

test("with an expired session, the alarm stays queued and the screen offers 112 and the phone's SMS", async () => {
    const { user, services } = await launchOnSafetyTab();
    await startCountdown();
    await user.delete("/auth/sessions");
    await pressControl("Send now");

    await screen.findByText(/sent as soon as you sign in/);
    await screen.findByText(queuedTitle);
    await pressControl("Call 112");
    await pressControl("Text them from my phone");

    expect(services.links.openedUrls).toEqual(["tel:112"]);
    expect(services.smsComposer.drafts).toEqual([
        {
            phones: [annaPhone, denizPhone],
            text: expect.stringContaining("48.13740, 11.57550"),
        },
    ]);
    await waitForStoredAlarms(/queued/);
});

test("signing in again sends the queued alarm and returns to it", async () => {
    const { user } = await launchOnSafetyTab();
    const { email } = await user.get("/me");
    await startCountdown();
    await user.delete("/auth/sessions");
    await pressControl("Send now");

    await pressControl("Sign in");
    await signIn(email);

    await screen.findByText(sentTitle);
    await expectOneAlertPerFriend();
});

test("the friends are still known after a relaunch without a connection", async () => {
    const { setOnline } = await launchOnSafetyTab();
    setOnline(false);
    await sendAlarm();
    await waitForStoredAlarms(/queued/);

    const { services } = await relaunchApp();
    await pressControl("Text them from my phone");

    expect(services.smsComposer.drafts[0].phones).toEqual([
        annaPhone,
        denizPhone,
    ]);
});

test("leaving the app with a queued alarm raises a reminder, which sending removes", async () => {
    const { services, setOnline, setForeground } = await launchOnSafetyTab();
    setOnline(false);
    await sendAlarm();
    await screen.findByText(queuedTitle);

    setForeground(false);
    expect(services.reminders.remindersById.get("alarm:unsent").title).toBe(
        "Alarm not sent",
    );
    setOnline(true);

    await waitFor(() => expect(services.reminders.remindersById.size).toBe(0));
});

test("an alarm stopped while queued is ended on the server if it had arrived", async () => {
    const { user } = await launchOnSafetyTab();
    network.interceptor = async (request, send) => {
        const response = await send();
        return isAlarmRequest(request)
            ? new Response(null, { status: 504 })
            : response;
    };
    await sendAlarm();
    await screen.findByText(queuedTitle);
    await waitFor(async () =>
        expect((await user.get("/alarms")).sent).toHaveLength(1),
    );

    await pressControl("End alarm");
    await pressControl("Stop sending");

    await waitFor(async () =>
        expect((await user.get("/alarms")).sent).toEqual([]),
    );
});
