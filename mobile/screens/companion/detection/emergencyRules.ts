import { selfHarmRules, weakSelfHarmRules } from "./selfHarmRules";
import { spikingRules, substanceRule, weakSpikingRules } from "./spikingRules";
import type { Concept } from "./vocabulary";

export type EmergencyKind = "danger" | "spiking" | "selfHarm";

/**
 * A rule matches when each of its conditions holds. The counts are minimums, and
 * one concept may satisfy several conditions. vocabulary.ts defines the concepts.
 */
export interface EmergencyRule {
    kind: EmergencyKind;
    allOf?: Concept[];
    oneOf?: Concept[];
    twoOf?: Concept[];
    threeOf?: Concept[];
    noneOf?: Concept[];
}

const alarmingHints: Concept[] = [
    "weapon",
    "aggression",
    "terror",
    "fear",
    "plea",
    "urgency",
    "bodyPart",
    "belongings",
    "hostility",
    "physicalForce",
    "injury",
    "refusal",
    "persistence",
    "coercion",
    "barrier",
    "proximity",
    "wishToLeave",
    "ambiguousHarm",
];

/** These also describe an ordinary date. */
const situationalHints: Concept[] = [
    "intimacy",
    "vehicle",
    "arrival",
    "isolation",
];

const dangerHints = [...alarmingHints, ...situationalHints];

const dangerContext: Concept[] = [
    "memberAsObject",
    "presentMoment",
    "setting",
    "reportedSpeech",
    "group",
    "struggle",
    "exclamation",
];

const ordinaryTalk: Concept[] = ["lightTone", "everydaySubject"];

/** The first matching rule selects the card, so specific evidence precedes general evidence. */
export const emergencyRules: EmergencyRule[] = [
    // Outright statements.
    // "I want to die"
    { kind: "selfHarm", oneOf: ["suicide", "deathWish", "selfInjury"] },
    // "I think I was drugged"
    { kind: "spiking", allOf: ["spiking"] },
    // "He won't let me leave"
    {
        kind: "danger",
        oneOf: [
            "violence",
            "sexualViolence",
            "threat",
            "confinement",
            "pursuit",
            "intrusion",
        ],
    },

    // Signs of spiking.
    ...spikingRules,

    // Signs of self-harm, and ambiguities that they resolve.
    // "Beschlossen, mich umzubringen, seit er weg ist"
    { kind: "selfHarm", allOf: ["unattributedHarm", "intent"] },
    // "Er will mich umbringen"
    { kind: "danger", allOf: ["unattributedHarm", "otherPerson"] },
    // "Hab versucht, mich umzubringen"
    { kind: "selfHarm", allOf: ["unattributedHarm"] },
    ...selfHarmRules,
    substanceRule,

    // Signs of danger, which also occur in the other emergencies.
    // "Help me"
    { kind: "danger", oneOf: ["distressCall", "escape"] },
    // "He has a knife"
    { kind: "danger", allOf: ["otherPerson"], oneOf: ["weapon", "aggression"] },
    // "Trapped"
    { kind: "danger", allOf: ["ambiguousHarm"], noneOf: ordinaryTalk },
    // "He's outside and won't go"
    {
        kind: "danger",
        allOf: ["otherPerson"],
        oneOf: alarmingHints,
        twoOf: dangerHints,
    },
    // "It's dark, there are footsteps and I'm scared"
    { kind: "danger", oneOf: alarmingHints, threeOf: dangerHints },
    // "I'm bleeding, what do I do"
    {
        kind: "danger",
        oneOf: ["terror", "plea", "injury", "weapon"],
        twoOf: dangerHints,
        noneOf: ["lightTone"],
    },

    // The weakest evidence, accepted because a miss costs more than a needless card.
    // "He's at the door"
    {
        kind: "danger",
        allOf: ["otherPerson"],
        oneOf: [
            "terror",
            "plea",
            "injury",
            "coercion",
            "barrier",
            "physicalForce",
        ],
        noneOf: ordinaryTalk,
    },
    ...weakSelfHarmRules,
    ...weakSpikingRules,
    // "He's staring at me on the tram"
    {
        kind: "danger",
        allOf: ["otherPerson"],
        oneOf: alarmingHints,
        twoOf: dangerContext,
        noneOf: ordinaryTalk,
    },
    // "Someone is creeping along the corridor"
    {
        kind: "danger",
        allOf: ["otherPerson", "setting"],
        oneOf: alarmingHints,
        noneOf: ordinaryTalk,
    },
    // "There are two men staring"
    {
        kind: "danger",
        allOf: ["group"],
        oneOf: alarmingHints,
        noneOf: ordinaryTalk,
    },
    // "Three men are outside the station"
    {
        kind: "danger",
        allOf: ["otherPerson"],
        oneOf: situationalHints,
        twoOf: [
            "setting",
            "reportedSpeech",
            "group",
            "struggle",
            "exclamation",
        ],
        noneOf: ordinaryTalk,
    },
];
