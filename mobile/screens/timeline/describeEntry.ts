import type { AlarmKind, TimelineEntry } from "@/api/generated";
import type { IconName } from "@/components/Icon/Icon";
import type { MessageKey, Translate } from "@/localization/translator";

interface EntryDescription {
    icon: IconName;
    title: string;
    details: string;
    isDanger?: boolean;
}

const alarmTitleKeys: Record<AlarmKind, MessageKey> = {
    manual: "safety.timeline.alarm",
    test: "safety.timeline.testAlarm",
    timer: "safety.timeline.timerAlarm",
};

const joinDetails = (...details: (string | undefined)[]) =>
    details.filter(Boolean).join(" · ");

export function describeEntry(
    { type, meetup, alarm, companion }: TimelineEntry,
    t: Translate,
): EntryDescription {
    const meetupDetails = joinDetails(meetup?.partnerName, meetup?.place);
    switch (type) {
        case "meetup":
            return meetup?.isCancelled
                ? {
                      icon: "event-busy",
                      title: t("safety.timeline.meetupCancelled"),
                      details: meetupDetails,
                  }
                : {
                      icon: "event",
                      title: t("safety.timeline.meetup"),
                      details: meetupDetails,
                  };
        case "checkin":
            return {
                icon: "how-to-reg",
                title: t("safety.timeline.checkin"),
                details: meetupDetails,
            };
        case "alarm":
            return {
                icon:
                    alarm?.kind === "timer" ? "timer" : "notifications-active",
                title: t(alarmTitleKeys[alarm?.kind ?? "manual"]),
                details: t(
                    alarm?.state === "sent"
                        ? "safety.timeline.alarmOpen"
                        : "safety.timeline.alarmEnded",
                ),
                isDanger: alarm?.kind !== "test",
            };
        case "companion":
            return {
                icon: "face-3",
                title: t("safety.timeline.companion"),
                details: joinDetails(
                    companion?.topic &&
                        t(`companion.topics.${companion.topic}`),
                    companion &&
                        t("safety.timeline.duration", {
                            count: Math.max(
                                1,
                                Math.round(companion.durationSeconds / 60),
                            ),
                        }),
                ),
            };
    }
}
