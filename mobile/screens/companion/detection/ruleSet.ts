export const emergencyKinds = ["selfHarm", "spiking", "danger"] as const;

export type EmergencyKind = (typeof emergencyKinds)[number];

/**
 * A regular expression over whole words, in lower case and without punctuation or apostrophes.
 * " ~ " stands for up to three other words.
 */
type Pattern = string;

/** A list of patterns matches when each of them occurs, in any order. */
type Rule = Pattern | Pattern[];

export interface RuleSet extends Record<EmergencyKind, Rule[]> {
    /** Idioms and denials, which are removed from the text before the rules run. */
    harmlessPhrases: Pattern[];
}
