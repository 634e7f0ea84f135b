/** Arms the timer of a new meetup that starts in an hour. */
export async function armSafetyTimer(server, user) {
    const connectionId = await server.createConnection(
        user,
        await server.createUser(),
    );
    const addHours = (hourCount) =>
        new Date(Date.now() + hourCount * 3_600_000).toISOString();
    const meetup = await user.post("/meetups", {
        id: crypto.randomUUID(),
        connectionId,
        plan: { startsAt: addHours(1), placeText: "Westpark" },
    });
    await user.put(`/meetups/${meetup.id}/timer`, { deadline: addHours(3) });
}
