import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import {
    annaPhone,
    connectAnna,
    createUserWithFriends,
    postAlarm,
    requestPage,
    waitForAlertLink,
} from "../support/alarm";
import {
    expectOneAlertPerFriend,
    launchOnSafetyTab,
    sendAlarm,
    sentTitle,
    startCountdown,
    suspendCountdown,
} from "../support/alarmScreen";
import { launchApp, openTab, pressControl, server } from "../support/app";

test("the status follows a friend's acknowledgement", async () => {
    await launchOnSafetyTab();
    await sendAlarm();

    await requestPage(await waitForAlertLink(server, annaPhone), "POST");

    expect(
        await screen.findByText("Anna has seen your alert"),
    ).toBeOnTheScreen();
    expect(
        await screen.findByText("Text sent, no reply yet"),
    ).toBeOnTheScreen();
});

test("without friends, the button warns and the status says that nobody was alerted", async () => {
    await launchApp({ user: await server.createUser() });
    await openTab("Safety");
    await screen.findByText(/an alarm reaches nobody/);

    await sendAlarm();

    expect(await screen.findByText("Nobody was alerted")).toBeOnTheScreen();
});

test("the header leads back to an open alarm, where it can be ended", async () => {
    const { user } = await launchOnSafetyTab();
    await sendAlarm();
    await screen.findByText(sentTitle);
    await pressControl("Back");

    await pressControl("Alarm open");
    await pressControl("Show");
    await pressControl("End alarm");
    await pressControl("Yes, end it");

    await screen.findByText("Alarm ended");
    expect((await user.get("/alarms")).sent).toEqual([]);
});

test("an ended alarm no longer waits for a reply", async () => {
    const user = await createUserWithFriends(server);
    const { id } = await postAlarm(user);
    await expectOneAlertPerFriend();
    await user.post(`/alarms/${id}/end`);
    await launchApp({ user });
    await openTab("Safety");

    await pressControl(/^Timeline/);
    await pressControl(/^Alarm,/);

    expect(await screen.findAllByText("Sent, not confirmed")).toHaveLength(2);
});

test("the header offers a new alarm while an earlier one is still open", async () => {
    const user = await createUserWithFriends(server);
    await postAlarm(user);
    await server.advanceClock(3600);
    await launchApp({ user });

    await pressControl("Alarm open");
    await sendAlarm();

    await screen.findByText(sentTitle);
    expect((await user.get("/alarms")).sent).toHaveLength(2);
});

test("Android's back button does not hide the countdown", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await launchOnSafetyTab();
    await startCountdown();

    const isHandled = await act(async () =>
        addListener.mock.calls.some(([, handleBack]) => handleBack()),
    );

    expect(isHandled).toBe(true);
    expect(screen.getByText("Cancel alarm")).toBeOnTheScreen();
});

test("the timeline opens a past alarm, which tells a cancelled alert from a failed one", async () => {
    const user = await createUserWithFriends(server);
    await server.post("/dev/gateways", { downChannels: ["sms"] });
    await user.post(`/alarms/${(await postAlarm(user)).id}/end`);
    await launchApp({ user });
    await openTab("Safety");

    await pressControl(/^Timeline/);
    await pressControl(/^Alarm,/);

    expect(
        await screen.findAllByText("Not sent, the alarm ended first"),
    ).toHaveLength(2);
});

test("an alarm stays open when ending it fails", async () => {
    const { setOnline } = await launchOnSafetyTab();
    await sendAlarm();
    await screen.findByText(sentTitle);
    setOnline(false);

    await pressControl("End alarm");
    await pressControl("Yes, end it");

    expect(await screen.findByText(/Isara can't be reached/)).toBeOnTheScreen();
    expect(
        screen.getByText(sentTitle, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
});

test("a test alarm is sent as a test", async () => {
    await launchOnSafetyTab();
    suspendCountdown();

    await pressControl(/^Test your alarm/);
    await pressControl("Send test alarm");
    await pressControl("Send now");

    expect(
        await requestPage(await waitForAlertLink(server, annaPhone)),
    ).toContain("This is a test.");
});

test("a banned member sends an alarm through the quick action", async () => {
    const { services } = await launchApp({
        user: await createUserWithFriends(server, { state: "banned" }),
    });

    act(() => services.quickActions.emit());
    await sendAlarm();

    await expectOneAlertPerFriend();
});

test("signed out, the quick action offers 112 and no alarm", async () => {
    const { services } = await launchApp();

    act(() => services.quickActions.emit());
    await pressControl("Call 112");

    expect(services.links.openedUrls).toEqual(["tel:112"]);
    expect(screen.queryByRole("button", { name: "Send alarm" })).toBeNull();
});

test("a member friend's app opens the alert, and her acknowledgement reaches the owner", async () => {
    const lena = await createUserWithFriends(server);
    const anna = await server.createUser();
    await connectAnna(server, lena, anna);
    await launchApp({ user: anna });

    const { id } = await postAlarm(lena);
    await screen.findByText("48.13740, 11.57550");
    await pressControl("I've seen this");

    await screen.findByText(/^You confirmed at/);
    expect((await lena.get(`/alarms/${id}`)).recipients[0].status).toBe(
        "acknowledged",
    );
});

test("an alert tapped without a session offers sign-in", async () => {
    const { services } = await launchApp();

    act(() =>
        services.push.taps.emit({
            id: "remote",
            data: { type: "alarm", resourceId: crypto.randomUUID() },
        }),
    );

    expect(
        await screen.findByText(/^Sign in to see this alert/),
    ).toBeOnTheScreen();
});
