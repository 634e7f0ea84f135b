import { englishRules } from "./englishRules";
import { germanRules } from "./germanRules";
import { type EmergencyKind, emergencyKinds, type RuleSet } from "./ruleSet";

/** Gives "ü", "ue" and "u" one spelling. Patterns and text both pass through it. */
function foldLetters(text: string): string {
    return text
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .replaceAll("ß", "ss")
        .replace(/([aou])e/g, "$1");
}

function normalizeText(text: string): string {
    return foldLetters(text.toLowerCase())
        .replace(/['’‘`´]/g, "")
        .replace(/[^a-z0-9]+/g, " ")
        .trim();
}

function compilePattern(pattern: string, flags = ""): RegExp {
    const source = foldLetters(pattern).replaceAll("~ ", "(?:\\w+ ){0,3}");
    return new RegExp(`\\b(?:${source})\\b`, flags);
}

function compileRuleSet(ruleSet: RuleSet) {
    const harmlessPhrases = compilePattern(
        ruleSet.harmlessPhrases.join("|"),
        "g",
    );
    const rules = emergencyKinds.flatMap((kind) =>
        ruleSet[kind].map((rule) => ({
            kind,
            patterns: [rule].flat().map((pattern) => compilePattern(pattern)),
        })),
    );
    return (normalizedText: string): EmergencyKind[] => {
        const text = normalizedText.replace(harmlessPhrases, "|");
        return rules
            .filter(({ patterns }) =>
                patterns.every((pattern) => pattern.test(text)),
            )
            .map(({ kind }) => kind);
    };
}

/** Compiled on first use, which keeps the work out of the app's launch. */
let matchers: ReturnType<typeof compileRuleSet>[] | undefined;

/** Checks both languages, whatever the app's locale. Of several matches, the first of emergencyKinds wins. */
export function detectEmergency(text: string): EmergencyKind | undefined {
    matchers ??= [englishRules, germanRules].map(compileRuleSet);
    const normalizedText = normalizeText(text);
    const kinds = matchers.flatMap((matchKinds) => matchKinds(normalizedText));
    return emergencyKinds.find((kind) => kinds.includes(kind));
}
