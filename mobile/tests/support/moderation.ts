import { createChat } from "./chat";

export function createModerator(server) {
    return server.createUser({ state: "moderator", displayName: "Mara" });
}

export async function createReport(
    reporter,
    member,
    reason = "other",
    note = "",
) {
    const { id } = await reporter.post("/reports", { memberId: member.id });
    await reporter.put(`/reports/${id}`, { reason, note });
    return id;
}

/** Lena has reported Jonas for harassment after a short chat. */
export async function createHarassmentCase(server) {
    const { lena, jonas, sendMessage } = await createChat(server);
    await sendMessage(
        lena,
        "Thanks for the evening, but I'd like to leave it there.",
    );
    await sendMessage(
        jonas,
        "You don't get to decide that. I know where you work.",
    );
    const reportId = await createReport(
        lena,
        jonas,
        "harassment",
        "He keeps writing after I said no, and now he mentions my workplace.",
    );
    return { lena, jonas, reportId };
}
