import type { CompanionTopic } from "@/api/generated";
import type { IconName } from "@/components/Icon/Icon";
import type { EmergencyKind } from "../detection/emergencyRules";

export type TopicAction =
    "alarm" | "taxi" | "trustedFriends" | "venues" | "talk";

interface TopicDefinition {
    icon: IconName;
    /** An urgent topic shows its actions first and keeps "Call 112" on screen. */
    isUrgent?: boolean;
    actions: TopicAction[];
    helplineIds: string[];
}

/** In display order. */
export const topics: Record<CompanionTopic, TopicDefinition> = {
    unsafeNow: {
        icon: "front-hand",
        isUrgent: true,
        actions: ["alarm", "taxi"],
        helplineIds: ["police", "women", "walk-home", "men", "lgbtiq"],
    },
    firstMeetup: {
        icon: "local-cafe",
        actions: ["venues", "trustedFriends"],
        helplineIds: ["walk-home"],
    },
    redFlags: {
        icon: "flag",
        actions: [],
        helplineIds: ["women", "men", "lgbtiq"],
    },
    gettingHome: {
        icon: "nightlight-round",
        actions: ["taxi", "alarm"],
        helplineIds: ["walk-home", "police"],
    },
    justListen: {
        icon: "hearing",
        actions: ["talk"],
        helplineIds: ["listening"],
    },
    spikedDrink: {
        icon: "local-bar",
        isUrgent: true,
        actions: ["alarm"],
        helplineIds: ["poison", "police", "women"],
    },
    romanceScam: {
        icon: "money-off",
        actions: [],
        helplineIds: ["victims"],
    },
    afterIncident: {
        icon: "healing",
        isUrgent: true,
        actions: [],
        helplineIds: ["women", "victims", "men", "lgbtiq", "police"],
    },
    crisis: {
        icon: "cloud",
        isUrgent: true,
        actions: [],
        helplineIds: ["crisis", "listening"],
    },
};

export const topicNames = Object.keys(topics) as CompanionTopic[];

export const topicByEmergencyKind: Record<EmergencyKind, CompanionTopic> = {
    danger: "unsafeNow",
    spiking: "spikedDrink",
    selfHarm: "crisis",
};
