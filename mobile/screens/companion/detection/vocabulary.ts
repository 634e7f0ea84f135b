/**
 * Phrases separated by commas or line breaks. Case and umlauts are ignored,
 * apostrophes are omitted, and words take the standard spelling of spelling.ts.
 * Both languages always apply, so a word that they share is listed in English only.
 *
 *     hit me          these words in this order; filler words may intervene
 *     hit/kicked me   either word
 *     threat*         any word with this prefix
 *     *messer         any word with this suffix
 *     took ... keys   up to five other words may intervene
 *     ^ help $        the start and the end of the message
 *     # Choking       a heading, which is not matched
 */
export type PhraseList = string;

export interface ViolenceVocabulary {
    violence: PhraseList;
    sexualViolence: PhraseList;
    threat: PhraseList;
}

export interface DangerVocabulary {
    /** A request for rescue, or a statement of being unsafe, hurt or afraid of someone or of dying. */
    distressCall: PhraseList;
    /** Being prevented from leaving, or being taken somewhere. */
    confinement: PhraseList;
    /** Being followed, watched or ambushed. */
    pursuit: PhraseList;
    intrusion: PhraseList;
    /** Hiding or fleeing. */
    escape: PhraseList;
    /** Words for an attack or for confinement that are often figurative: "trapped", "kill me". */
    ambiguousHarm: PhraseList;
}

/** Words that also occur in ordinary talk, so each rule needs at least two of these concepts. */
export interface DangerHintVocabulary {
    otherPerson: PhraseList;
    weapon: PhraseList;
    aggression: PhraseList;
    /** Fear too strong for nervousness about a date. */
    terror: PhraseList;
    fear: PhraseList;
    plea: PhraseList;
    urgency: PhraseList;
    hostility: PhraseList;
    physicalForce: PhraseList;
    injury: PhraseList;
    /** The parts of the body that attacks aim at, and surfaces that it is pushed against. */
    bodyPart: PhraseList;
    intimacy: PhraseList;
    /** The member refuses or rejects. */
    refusal: PhraseList;
    /** The other person continues regardless. */
    persistence: PhraseList;
    /** Orders and ultimatums. */
    coercion: PhraseList;
    vehicle: PhraseList;
    barrier: PhraseList;
    /** What the member needs in order to leave. */
    belongings: PhraseList;
    /** Someone approaches, watches or loiters. */
    proximity: PhraseList;
    /** Someone is on the way or waiting, as before any date. */
    arrival: PhraseList;
    isolation: PhraseList;
    wishToLeave: PhraseList;
    /** Joking or delight, which cancels weak evidence of any emergency. */
    lightTone: PhraseList;
}

/** Words that are neutral alone, but typical of a report from the scene. Several of them strengthen a hint. */
export interface DangerContextVocabulary {
    /** The member is the object of the action. */
    memberAsObject: PhraseList;
    presentMoment: PhraseList;
    setting: PhraseList;
    /** The other person's words or announced actions. */
    reportedSpeech: PhraseList;
    /** Several other people. */
    group: PhraseList;
    /** An attempt, an inability or a movement against the member. */
    struggle: PhraseList;
    exclamation: PhraseList;
}

export interface SpikingVocabulary {
    /** Spiking, or a drug known for it, stated outright. */
    spiking: PhraseList;
    drink: PhraseList;
    substance: PhraseList;
    /** Adding something to a drink, or handling it in secret. */
    tampering: PhraseList;
    /** An unexpected taste or appearance. */
    drinkAnomaly: PhraseList;
    needle: PhraseList;
    /** Too little alcohol to explain the effect. */
    smallAmount: PhraseList;
    /** Someone else supplied the drink or had access to it. */
    opportunity: PhraseList;
    /** The effect is sudden or unfamiliar. */
    suspicion: PhraseList;
}

export interface SymptomVocabulary {
    impairedSenses: PhraseList;
    /** Includes speech. */
    impairedMovement: PhraseList;
    impairedConsciousness: PhraseList;
    nausea: PhraseList;
    memoryLoss: PhraseList;
    /** A complaint that also has everyday causes. */
    malaise: PhraseList;
    intoxication: PhraseList;
    /** "Can't" or "barely", which describes a symptom together with bodyFunction. */
    inability: PhraseList;
    bodyFunction: PhraseList;
    /** One event follows another. */
    onset: PhraseList;
}

export interface SelfHarmVocabulary {
    suicide: PhraseList;
    deathWish: PhraseList;
    selfInjury: PhraseList;
    /** Killing or hurting the member, where the grammar does not say by whom. */
    unattributedHarm: PhraseList;
}

/** Words that also occur in ordinary talk, so each rule needs a second concept or the absence of an everyday subject. */
export interface SelfHarmHintVocabulary {
    /** Objects and locations used for suicide or self-injury. */
    means: PhraseList;
    /** Such means that have almost no other reason to be mentioned. */
    lethalMeans: PhraseList;
    /** Using or preparing such means. */
    harmfulAct: PhraseList;
    /** The member's own death or survival. */
    ownDeath: PhraseList;
    /** Anyone's death. */
    death: PhraseList;
    /** Euphemisms for death. */
    ending: PhraseList;
    /** Life, the world and the future. */
    existence: PhraseList;
    hopelessness: PhraseList;
    /** Being tired of something, or wanting it to stop. */
    weariness: PhraseList;
    /** Settling one's affairs, or a final message. */
    preparation: PhraseList;
    /** Thanks, apologies and goodbyes. */
    partingWords: PhraseList;
    /** An urge, a plan or a deliberate act. */
    intent: PhraseList;
    /** Wishing for something, or thinking about it. */
    contemplation: PhraseList;
    wounding: PhraseList;
    /** The act is deliberate, repeated or aimed at the member's own body. */
    selfInfliction: PhraseList;
    /** An everyday cause of an injury, which cancels weak evidence of self-injury. */
    accident: PhraseList;
}

type ConceptVocabulary = ViolenceVocabulary &
    DangerVocabulary &
    DangerHintVocabulary &
    DangerContextVocabulary &
    SpikingVocabulary &
    SymptomVocabulary &
    SelfHarmHintVocabulary &
    SelfHarmVocabulary & {
        /** A subject of ordinary talk, such as food or hobbies, which cancels weak evidence. */
        everydaySubject: PhraseList;
    };

export type Concept = keyof ConceptVocabulary;

export interface SpellingVocabulary {
    /** Comma-separated variants of one or two words, by the spelling that phrases use. */
    variants: Record<string, string>;
    /** Comma-separated words that are recognised despite one omitted, doubled or transposed letter. */
    typoTolerantWords: string;
    /** Comma-separated words that may occur inside any phrase. */
    fillerWords: string;
}

export interface Vocabulary extends SpellingVocabulary {
    concepts: ConceptVocabulary;
    /** Idioms and denials. Within one clause, they mask their words from every phrase but a longer one that contains them. */
    harmlessPhrases: PhraseList;
}

export function splitList(list: string): string[] {
    return list
        .replace(/#.*/g, "")
        .split(/[,\n]/)
        .map((entry) => entry.trim())
        .filter((entry) => entry !== "");
}
