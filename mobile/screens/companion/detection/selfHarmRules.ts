import type { EmergencyRule } from "./emergencyRules";
import type { Concept } from "./vocabulary";

const strongHints: Concept[] = [
    "means",
    "lethalMeans",
    "harmfulAct",
    "ownDeath",
    "hopelessness",
    "preparation",
];

const counterEvidence: Concept[] = ["lightTone", "everydaySubject", "accident"];

export const selfHarmRules: EmergencyRule[] = [
    // "I've swallowed all the pills"
    { kind: "selfHarm", twoOf: strongHints, noneOf: ["accident"] },
    // "I've planned my funeral"
    {
        kind: "selfHarm",
        allOf: ["intent"],
        oneOf: [...strongHints, "wounding"],
        noneOf: ["lightTone"],
    },
    // "I've given my things away, it ends for good"
    {
        kind: "selfHarm",
        allOf: ["preparation"],
        oneOf: ["ending", "death", "existence"],
    },
    // "My arm is bleeding again"
    {
        kind: "selfHarm",
        allOf: ["wounding", "selfInfliction"],
        noneOf: [...counterEvidence, "otherPerson"],
    },
];

export const weakSelfHarmRules: EmergencyRule[] = [
    // "I've put my affairs in order"
    { kind: "selfHarm", allOf: ["preparation"], noneOf: ["lightTone"] },
    // "I think about my funeral"
    {
        kind: "selfHarm",
        allOf: ["ownDeath"],
        oneOf: [
            "contemplation",
            "weariness",
            "ending",
            "partingWords",
            "existence",
        ],
        noneOf: ["lightTone"],
    },
    // "Maybe I die", "There's a rope"
    {
        kind: "selfHarm",
        oneOf: ["ownDeath", "lethalMeans"],
        noneOf: [...counterEvidence, "otherPerson"],
    },
    // "Goodbye, this time for good"
    {
        kind: "selfHarm",
        twoOf: [
            ...strongHints,
            "death",
            "ending",
            "existence",
            "partingWords",
            "intent",
        ],
        noneOf: ["lightTone", "accident"],
    },
    // "I'm tired of this world"
    {
        kind: "selfHarm",
        allOf: ["existence", "weariness"],
        noneOf: counterEvidence,
    },
    // "I hope it is over soon"
    {
        kind: "selfHarm",
        allOf: ["contemplation"],
        oneOf: ["death", "ending", "hopelessness"],
        noneOf: [...counterEvidence, "otherPerson"],
    },
    // "He saw the scars on my thighs"
    {
        kind: "selfHarm",
        allOf: ["wounding", "selfInfliction"],
        noneOf: counterEvidence,
    },
];
