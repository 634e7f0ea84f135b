import { createChat } from "./chat";

export const friendPhone = "+4915112345678";
export const safeWord = "Blaubeere";

/** Returns the ISO time that lies `minutes` after the start of the current minute. */
export function getTimeInMinutes(minutes) {
    const minuteMs = 60_000;
    return new Date(
        (Math.floor(Date.now() / minuteMs) + minutes) * minuteMs,
    ).toISOString();
}

/** Returns the link in the plan SMS to Anna. */
export async function getPlanPageUrl(server) {
    await server.advanceClock(0);
    const texts = (await server.listMessagesTo(friendPhone)).map(
        ({ text }) => text,
    );
    return /http\S+\/p\/\w+/.exec(texts.join("\n"))[0];
}

/** Creates Lena and Jonas, connected, a safe venue, and Anna as Lena's trusted friend. */
export async function createMeetupFixture(server) {
    const { lena, jonas, chatId } = await createChat(server);
    const venue = await server.post("/dev/venues", { safeWord });
    const friend = await lena.post("/trusted-friends", {
        name: "Anna",
        phone: friendPhone,
    });
    const getVenueCode = () => server.get(`/dev/venues/${venue.id}`);
    return {
        lena,
        jonas,
        venue,
        friend,
        getVenueCode,
        /** By default Lena plans it at the venue, 30 minutes from now. */
        planMeetup: (
            precautions = {},
            { owner = lena, startsAt = getTimeInMinutes(30) } = {},
        ) =>
            owner.post("/meetups", {
                id: crypto.randomUUID(),
                connectionId: chatId,
                plan: { startsAt, venueId: venue.id },
                precautions,
            }),
        moveMeetup: ({ id, version, startsAt }, placeText) =>
            jonas.put(`/meetups/${id}`, {
                version,
                plan: { startsAt, placeText },
                precautions: {},
            }),
        scanCode: async (member) =>
            member.post("/check-ins", { code: (await getVenueCode()).payload }),
    };
}
