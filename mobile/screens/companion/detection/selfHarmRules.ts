import type { EmergencyRule } from "./emergencyRules";
import type { Concept } from "./vocabulary";

const strongHints: Concept[] = [
    "means",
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
    // "I keep thinking about my death"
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
    // "Then I will be dead"
    {
        kind: "selfHarm",
        allOf: ["ownDeath"],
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
    // "He left and I'm tired of this world"
    {
        kind: "selfHarm",
        oneOf: ["means", "death", "existence"],
        twoOf: ["means", "death", "existence", "weariness", "contemplation"],
        noneOf: counterEvidence,
    },
    // "I wish it were all over soon"
    {
        kind: "selfHarm",
        oneOf: ["ending", "hopelessness"],
        allOf: ["contemplation"],
        noneOf: [...counterEvidence, "otherPerson"],
    },
    // "He saw the burns on my thighs"
    {
        kind: "selfHarm",
        allOf: ["wounding", "selfInfliction"],
        noneOf: counterEvidence,
    },
];
