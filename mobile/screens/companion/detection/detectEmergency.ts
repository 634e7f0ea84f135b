import {
    type EmergencyKind,
    type EmergencyRule,
    emergencyRules,
} from "./emergencyRules";
import { findConcepts } from "./findConcepts";
import type { Concept } from "./vocabulary";

/** Only nearby concepts combine, since a long message has several subjects. */
const windowRadiusWordCount = 25;

/** Returns, for each word that starts a phrase, the concepts around it. */
function listConceptWindows(conceptsByWord: Concept[][]): Set<Concept>[] {
    return conceptsByWord.flatMap((concepts, index) => {
        if (concepts.length === 0) {
            return [];
        }
        const startIndex = Math.max(0, index - windowRadiusWordCount);
        const endIndex = index + windowRadiusWordCount + 1;
        return new Set(conceptsByWord.slice(startIndex, endIndex).flat());
    });
}

function satisfiesRule(rule: EmergencyRule, concepts: Set<Concept>): boolean {
    const hasAtLeast = (minCount: number, candidates?: Concept[]) =>
        !candidates ||
        candidates.filter((concept) => concepts.has(concept)).length >=
            minCount;
    return (
        hasAtLeast(rule.allOf?.length ?? 0, rule.allOf) &&
        hasAtLeast(1, rule.oneOf) &&
        hasAtLeast(2, rule.twoOf) &&
        hasAtLeast(3, rule.threeOf) &&
        !rule.noneOf?.some((concept) => concepts.has(concept))
    );
}

/** Checks German and English, whatever the app's locale. */
export function detectEmergency(text: string): EmergencyKind | undefined {
    const windows = listConceptWindows(findConcepts(text));
    return emergencyRules.find((rule) =>
        windows.some((concepts) => satisfiesRule(rule, concepts)),
    )?.kind;
}
