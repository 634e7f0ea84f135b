import type { Meetup, MeetupPlan, MeetupPrecautions } from "@/api/generated";
import type { MessageKey, Translate } from "@/localization/translator";
import { countCharacters } from "@/utils/countCharacters";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { max } from "date-fns/max";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { set } from "date-fns/set";
import { subHours } from "date-fns/subHours";
import { z } from "zod";

export const maxPlaceCharacterCount = 120;
const maxLeadDays = 180;
const defaultTimerHours = 4;
const maxTimerHours = 24;

const valuesSchema = z.object({
    startsAt: z.date(),
    placeKind: z.enum(["venue", "text"]),
    /** Empty until a venue is chosen. */
    venueId: z.string(),
    placeText: z.string(),
    friendIds: z.array(z.string()),
    sharesPartnerName: z.boolean(),
    hasTimer: z.boolean(),
    timerDeadline: z.date(),
});

export type PlannerValues = z.infer<typeof valuesSchema>;

export function getStartRange(now: number) {
    return {
        minimumDate: subHours(now, 1),
        maximumDate: addDays(now, maxLeadDays),
    };
}

export function getDeadlineRange(startsAt: Date, now: number) {
    const minimumDate = max([startsAt, now]);
    return { minimumDate, maximumDate: addHours(minimumDate, maxTimerHours) };
}

/** `storedStartsAt` stays valid after it has passed, so a meetup under way can still be edited. */
export function createPlannerSchema(storedStartsAt: string | undefined) {
    return valuesSchema.superRefine((values, context) => {
        const refuseIf = (
            isInvalid: boolean,
            field: keyof PlannerValues,
            message: MessageKey,
        ) =>
            isInvalid &&
            context.addIssue({ code: "custom", path: [field], message });
        const { startsAt, placeKind, timerDeadline } = values;
        const startRange = getStartRange(Date.now());
        const isStartChanged =
            startsAt.getTime() !== Date.parse(storedStartsAt ?? "");
        refuseIf(
            isStartChanged && startsAt < startRange.minimumDate,
            "startsAt",
            "errors.meetup_time_past",
        );
        refuseIf(
            startsAt > startRange.maximumDate,
            "startsAt",
            "errors.meetup_time_far",
        );
        refuseIf(
            placeKind === "venue" && !values.venueId,
            "venueId",
            "meetups.planner.venueRequired",
        );
        if (placeKind === "text") {
            refuseIf(
                !values.placeText.trim(),
                "placeText",
                "errors.meetup_place_required",
            );
            refuseIf(
                countCharacters(values.placeText) > maxPlaceCharacterCount,
                "placeText",
                "errors.text_too_long",
            );
        }
        if (values.hasTimer) {
            const deadlineRange = getDeadlineRange(startsAt, Date.now());
            refuseIf(
                timerDeadline <= startsAt,
                "timerDeadline",
                "errors.timer_before_start",
            );
            refuseIf(
                timerDeadline <= deadlineRange.minimumDate,
                "timerDeadline",
                "errors.timer_deadline_past",
            );
            refuseIf(
                timerDeadline > deadlineRange.maximumDate,
                "timerDeadline",
                "errors.timer_deadline_far",
            );
        }
    });
}

/** The messages of the planner's schema are catalogue keys. */
export function translateFieldError(
    error: { message?: string } | undefined,
    t: Translate,
): string | undefined {
    return error && t(error.message as MessageKey);
}

export function getInitialValues(
    meetup: Meetup | undefined,
    venueId: string | undefined,
    now: number,
): PlannerValues {
    const tomorrowEvening = set(addDays(now, 1), {
        hours: 19,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
    });
    const planValues = meetup
        ? getPlanValues(meetup)
        : {
              startsAt: tomorrowEvening,
              placeKind: "venue" as const,
              venueId: venueId ?? "",
              placeText: "",
          };
    const armedDeadline =
        meetup?.timer?.state === "armed" ? meetup.timer.deadline : undefined;
    const timerOrigin = max([
        planValues.startsAt,
        roundToNearestMinutes(now, { nearestTo: 15 }),
    ]);
    return {
        ...planValues,
        friendIds: meetup?.notifiedFriends.map(({ id }) => id) ?? [],
        sharesPartnerName: meetup?.sharesPartnerName ?? false,
        hasTimer: armedDeadline !== undefined,
        timerDeadline: armedDeadline
            ? shiftDeadline(
                  new Date(armedDeadline),
                  new Date(meetup?.confirmed?.startsAt ?? planValues.startsAt),
                  planValues.startsAt,
              )
            : addHours(timerOrigin, defaultTimerHours),
    };
}

function getPlanValues({ startsAt, place }: Meetup) {
    return {
        startsAt: new Date(startsAt),
        placeKind: place.venueId ? ("venue" as const) : ("text" as const),
        venueId: place.venueId ?? "",
        placeText: place.venueId ? "" : place.name,
    };
}

/** Keeps the time between the start and the deadline when the start moves. */
export function shiftDeadline(
    deadline: Date,
    previousStart: Date,
    nextStart: Date,
): Date {
    return addMilliseconds(
        deadline,
        nextStart.getTime() - previousStart.getTime(),
    );
}

export function buildPlan({
    startsAt,
    placeKind,
    venueId,
    placeText,
}: Pick<
    PlannerValues,
    "startsAt" | "placeKind" | "venueId" | "placeText"
>): MeetupPlan {
    return {
        startsAt: startsAt.toISOString(),
        ...(placeKind === "venue"
            ? { venueId }
            : { placeText: placeText.trim() }),
    };
}

export function buildPrecautions(values: PlannerValues): MeetupPrecautions {
    return {
        notifiedFriendIds: values.friendIds,
        sharesPartnerName: values.sharesPartnerName,
        timerDeadline: values.hasTimer
            ? values.timerDeadline.toISOString()
            : undefined,
    };
}
