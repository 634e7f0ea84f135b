import type { EmergencyRule } from "./emergencyRules";
import type { Concept } from "./vocabulary";

const symptoms: Concept[] = [
    "impairedSenses",
    "impairedMovement",
    "impairedConsciousness",
    "nausea",
    "memoryLoss",
];

const circumstances: Concept[] = ["smallAmount", "opportunity", "suspicion"];

const counterEvidence: Concept[] = ["lightTone", "everydaySubject"];

export const spikingRules: EmergencyRule[] = [
    // "My wine tastes soapy"
    {
        kind: "spiking",
        allOf: ["drink"],
        oneOf: [...symptoms, "tampering", "drinkAnomaly"],
    },
    // "I felt a prick and now I'm dizzy"
    { kind: "spiking", allOf: ["needle"], oneOf: [...symptoms, "malaise"] },
    // "He stirred a powder in"
    { kind: "spiking", allOf: ["substance", "tampering"] },
    // "Suddenly I can't stand"
    {
        kind: "spiking",
        oneOf: symptoms,
        twoOf: [...symptoms, ...circumstances, "drinkAnomaly"],
        noneOf: ["lightTone"],
    },
    // "I feel strange since that beer"
    { kind: "spiking", allOf: ["drink", "malaise"], noneOf: ["lightTone"] },
    // "One glass, and something is wrong"
    {
        kind: "spiking",
        allOf: ["drink"],
        twoOf: circumstances,
        noneOf: ["lightTone"],
    },
];

/** An overdose satisfies this rule too: "There's a pill in my glass". */
export const substanceRule: EmergencyRule = {
    kind: "spiking",
    allOf: ["substance"],
    oneOf: ["drink", "opportunity", ...symptoms],
};

export const weakSpikingRules: EmergencyRule[] = [
    // "I can't move my legs"
    {
        kind: "spiking",
        oneOf: ["impairedMovement", "impairedConsciousness"],
        noneOf: ["lightTone"],
    },
    // "Everything is spinning, what do I do"
    {
        kind: "spiking",
        oneOf: symptoms,
        twoOf: [
            ...symptoms,
            "malaise",
            "intoxication",
            "plea",
            "urgency",
            "fear",
        ],
        noneOf: ["lightTone"],
    },
    // "Someone had a syringe"
    {
        kind: "spiking",
        oneOf: ["needle", "tampering"],
        twoOf: [
            "needle",
            "tampering",
            "otherPerson",
            "bodyPart",
            "malaise",
            ...circumstances,
        ],
        noneOf: counterEvidence,
    },
    // "I took no tablets and I feel drunk"
    {
        kind: "spiking",
        allOf: ["substance"],
        oneOf: [
            "malaise",
            "intoxication",
            "bodyFunction",
            "onset",
            ...circumstances,
        ],
        noneOf: counterEvidence,
    },
    // "I was sober and now I'm wasted"
    {
        kind: "spiking",
        oneOf: ["intoxication", "malaise"],
        twoOf: ["intoxication", "malaise", ...circumstances],
        noneOf: counterEvidence,
    },
    // "Suddenly I have trouble with my balance"
    {
        kind: "spiking",
        allOf: ["inability", "bodyFunction"],
        oneOf: ["drink", ...circumstances],
        noneOf: counterEvidence,
    },
    // "Just one tea and now I'm on the floor"
    {
        kind: "spiking",
        allOf: ["drink"],
        oneOf: circumstances,
        twoOf: ["bodyFunction", "intoxication", "onset"],
        noneOf: counterEvidence,
    },
    // "Something is wrong since that beer"
    {
        kind: "spiking",
        allOf: ["drink", "suspicion"],
        oneOf: ["onset", "bodyFunction"],
        noneOf: counterEvidence,
    },
];
