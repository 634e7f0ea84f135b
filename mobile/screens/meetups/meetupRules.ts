import type { Meetup } from "@/api/generated";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

const currentBeforeStartMs = hoursToMilliseconds(3);
const currentAfterStartMs = hoursToMilliseconds(12);

export function canCheckIn(meetup: Meetup): boolean {
    return (
        meetup.state === "planned" &&
        meetup.canChange &&
        meetup.place.isSafeVenue
    );
}

/** Follows the confirmed version, so the other member cannot withdraw the option by cancelling or blocking. */
export function canArmTimer(
    { confirmed, timer }: Meetup,
    now: number,
): boolean {
    return (
        confirmed !== undefined &&
        timer === undefined &&
        now - Date.parse(confirmed.startsAt) <= currentAfterStartMs
    );
}

export function hasPendingMessages(meetup: Meetup): boolean {
    return meetup.notifiedFriends.some(({ status }) => status === "pending");
}

/** True while the meetup is ahead or under way, or a cancellation or timer still needs the member. */
export function isShownInChat(meetup: Meetup): boolean {
    return (
        ["planned", "checkedIn"].includes(meetup.state) ||
        meetup.needsConfirmation ||
        meetup.timer !== undefined
    );
}

/** Returns the confirmed version of the meetup that an alarm at `now` concerns. It needs no network. */
export function findCurrentMeetup(
    meetups: Meetup[],
    now: number,
): Meetup["confirmed"] {
    const candidates = meetups.flatMap(({ confirmed, timer }) => {
        if (!confirmed) {
            return [];
        }
        const elapsedMs = now - Date.parse(confirmed.startsAt);
        const isCurrent =
            elapsedMs >= -currentBeforeStartMs &&
            (elapsedMs <= currentAfterStartMs || timer !== undefined);
        return isCurrent
            ? [{ confirmed, distanceMs: Math.abs(elapsedMs) }]
            : [];
    });
    return candidates.sort(
        (first, second) => first.distanceMs - second.distanceMs,
    )[0]?.confirmed;
}
