import { screen } from "@testing-library/react-native";
import { pressControl, relaunchApp, server, typeText } from "../support/app";
import { launchIntoChat, openChat } from "../support/chatScreen";
import {
    createMeetupFixture,
    friendPhone,
    getTimeInMinutes,
    safeWord,
} from "../support/meetup";
import { openMeetupDetail } from "../support/meetupScreens";
import { holdRequests, network } from "../support/network";

let fixture;

beforeEach(async () => {
    fixture = await createMeetupFixture(server);
});

async function launchIntoPlanner() {
    const app = await launchIntoChat(fixture.lena);
    await pressControl("Plan meetup");
    return app;
}

async function typePlace(placeText) {
    await pressControl("Elsewhere", "radio");
    await typeText("Place", placeText);
}

test("the friend gets the previewed message, and the chat shows the card", async () => {
    await launchIntoPlanner();
    await pressControl(/^Choose a venue/);
    await pressControl(/^Café Lindenblatt/, "radio");
    await pressControl("Anna", "checkbox");
    await pressControl(/^Include the name Jonas/, "checkbox");
    const preview = (await screen.findByText(/With: Jonas/)).props.children;

    await pressControl("Save meetup");

    await screen.findByText("Only you see this: 1 friend has your plan");
    const { text } = (await server.listMessagesTo(friendPhone)).at(-1);
    expect(text.replace(/\w+$/, "…")).toBe(preview);
});

test("the preview follows a language that reaches the server after it has loaded", async () => {
    const resumeLocaleRequest = holdRequests(({ url }) =>
        url.endsWith("/me/locale"),
    );
    await fixture.lena.put("/me/locale", { locale: "de" });
    await launchIntoPlanner();
    await typePlace("Englischer Garten");
    await pressControl("Anna", "checkbox");
    await screen.findByText(/Wo: Englischer Garten/);

    resumeLocaleRequest();

    expect(
        await screen.findByText(/Where: Englischer Garten/),
    ).toBeOnTheScreen();
});

test("a venue that is closed at the chosen time gets a warning", async () => {
    await server.post("/dev/venues", {
        name: "Café Morgenröte",
        openingHours: "Mo-Su 08:00-12:00",
    });
    await launchIntoPlanner();
    await pressControl(/^Choose a venue/);

    await pressControl(/^Café Morgenröte/, "radio");

    expect(
        await screen.findByText(/usually closed at that time/),
    ).toBeOnTheScreen();
});

test("saving without a place names the field", async () => {
    await launchIntoPlanner();

    await pressControl("Save meetup");

    expect(
        await screen.findByText(/^Choose a venue, or tap/),
    ).toBeOnTheScreen();
});

test("a failed save keeps the input and says that no timer is confirmed", async () => {
    const app = await launchIntoPlanner();
    await typePlace("Englischer Garten");
    await pressControl(/^Alert my friends unless/, "checkbox");
    app.setOnline(false);

    await pressControl("Save meetup");

    expect(
        await screen.findByText(/^The timer isn't confirmed/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Place")).toHaveDisplayValue(
        "Englischer Garten",
    );
});

test("a save that is repeated after a lost response stores the latest input", async () => {
    await launchIntoPlanner();
    await typePlace("Englischer Garten");
    network.interceptor = async (request, send) => {
        const response = await send();
        return request.method === "POST"
            ? Promise.reject(new TypeError("Network request failed"))
            : response;
    };
    await pressControl("Save meetup");
    await screen.findByText(/^Isara can't be reached/);
    network.interceptor = undefined;

    await typeText("Place", "Hofgarten");
    await pressControl("Save meetup");

    await screen.findByText("Your plan is saved.");
    expect(
        (await fixture.lena.get("/meetups")).map(({ place }) => place.name),
    ).toEqual(["Hofgarten"]);
});

test("leaving with unsaved input asks first", async () => {
    await launchIntoPlanner();
    await typePlace("Englischer Garten");

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("the other member's change arrives live and is confirmed from the card", async () => {
    const meetup = await fixture.planMeetup({
        notifiedFriendIds: [fixture.friend.id],
    });
    await launchIntoChat(fixture.lena);
    await screen.findByRole("button", { name: "Check in" });
    await fixture.moveMeetup(meetup, "Englischer Garten");

    await pressControl("Review and confirm");
    await screen.findByText(/has updated a plan/);
    await pressControl("Confirm plan");

    await screen.findByText("Your plan is saved.");
    expect(
        (await fixture.lena.get(`/meetups/${meetup.id}`)).confirmed.place.name,
    ).toBe("Englischer Garten");
});

test("after an unconfirmed move, the detail says which plan the friend and the safe word belong to", async () => {
    const meetup = await fixture.planMeetup({
        notifiedFriendIds: [fixture.friend.id],
    });
    await server.advanceClock(0);
    await fixture.moveMeetup(meetup, "Englischer Garten");
    await launchIntoChat(fixture.lena);

    await openMeetupDetail();

    expect(await screen.findByText("Has the earlier plan")).toBeOnTheScreen();
    expect(screen.getByText("Safe word at Café Lindenblatt")).toBeOnTheScreen();
});

test("saving while the friend list cannot load keeps the notified friends", async () => {
    const meetup = await fixture.planMeetup({
        notifiedFriendIds: [fixture.friend.id],
    });
    await fixture.moveMeetup(meetup, "Englischer Garten");
    network.interceptor = (request, send) =>
        request.url.endsWith("/trusted-friends")
            ? Promise.reject(new TypeError("Network request failed"))
            : send();
    await launchIntoChat(fixture.lena);
    await pressControl("Review and confirm");

    await pressControl("Confirm plan");

    await screen.findByText("Your plan is saved.");
    expect(
        (await fixture.lena.get(`/meetups/${meetup.id}`)).notifiedFriends,
    ).toHaveLength(1);
});

test("the safe word shows offline after a relaunch", async () => {
    await fixture.planMeetup();
    await launchIntoChat(fixture.lena);
    await screen.findByRole("button", { name: "Check in" });

    network.isOnline = false;
    await relaunchApp();
    await openChat();
    await openMeetupDetail();
    await pressControl(/^Safe word/);

    expect(await screen.findByText(safeWord)).toBeOnTheScreen();
});

test("after the date, the member answers privately and can report", async () => {
    const meetup = await fixture.planMeetup(
        {},
        { startsAt: getTimeInMinutes(-30) },
    );
    await launchIntoChat(fixture.lena);
    await openMeetupDetail();
    await pressControl(/^After the date/);

    await pressControl("I felt uncomfortable", "radio");

    await screen.findByText("We're sorry. It's not your fault.");
    expect(
        screen.getByRole("button", { name: "Report Jonas" }),
    ).toBeOnTheScreen();
    expect((await fixture.lena.get(`/meetups/${meetup.id}`)).state).toBe(
        "done",
    );
});
