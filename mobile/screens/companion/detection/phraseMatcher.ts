import { type PhraseList, splitList } from "./vocabulary";
import { normalizeLetters } from "./words";

/** Both limits bound the work per word, so matching is linear in the length of the message. */
const maxGapWordCount = 5;
const maxAffixLength = 20;

/** One word of a phrase, such as "hit/kick*". */
interface Term {
    patterns: string[];
    followsGap: boolean;
}

/** One word of a message. */
export interface Token {
    /** Each pattern that matches the word: "hit", "h*", "hi*", "hit*", "*t", "*it" and "*hit". */
    patterns: Set<string>;
    isFiller: boolean;
}

/** Phrases by each pattern of their first term. */
export type PhraseIndex<Label> = Map<string, { label: Label; terms: Term[] }[]>;

interface PhraseMatch<Label> {
    label: Label;
    /** The tokens that matched a term, without those in gaps. */
    tokenIndexes: number[];
}

function parsePhrase(phrase: string): Term[] {
    return phrase.split(" ").flatMap((part, index, parts) =>
        part === "..."
            ? []
            : {
                  patterns: part.split("/"),
                  followsGap: parts[index - 1] === "...",
              },
    );
}

export function createPhraseIndex<Label>(
    labelledLists: [Label, PhraseList][],
): PhraseIndex<Label> {
    const phraseIndex: PhraseIndex<Label> = new Map();
    for (const [label, list] of labelledLists) {
        for (const terms of splitList(normalizeLetters(list)).map(
            parsePhrase,
        )) {
            for (const pattern of terms[0]?.patterns ?? []) {
                const phrases = phraseIndex.get(pattern) ?? [];
                phrases.push({ label, terms });
                phraseIndex.set(pattern, phrases);
            }
        }
    }
    return phraseIndex;
}

export function createTokens(
    words: string[],
    fillerWords: Set<string>,
): Token[] {
    return ["^", ...words, "$"].map((word) => {
        const patterns = new Set([word]);
        const affixLength = Math.min(word.length, maxAffixLength);
        for (let length = 1; length <= affixLength; length++) {
            patterns.add(`${word.slice(0, length)}*`);
            patterns.add(`*${word.slice(-length)}`);
        }
        return { patterns, isFiller: fillerWords.has(word) };
    });
}

/** Extends tokenIndexes, which holds one index per term matched so far, to all terms. */
function completeMatch(
    terms: Term[],
    tokens: Token[],
    tokenIndexes: number[],
): number[] | undefined {
    const term = terms[tokenIndexes.length];
    if (!term) {
        return tokenIndexes;
    }
    const startIndex = (tokenIndexes.at(-1) ?? 0) + 1;
    for (
        let index = startIndex;
        index <= startIndex + maxGapWordCount;
        index++
    ) {
        const token = tokens[index];
        const match =
            term.patterns.some((pattern) => token?.patterns.has(pattern)) &&
            completeMatch(terms, tokens, [...tokenIndexes, index]);
        if (match) {
            return match;
        }
        if (!term.followsGap && !token?.isFiller) {
            break;
        }
    }
    return undefined;
}

/** Returns, for each token, the matches that start there. */
export function findPhrases<Label>(
    phraseIndex: PhraseIndex<Label>,
    tokens: Token[],
): PhraseMatch<Label>[][] {
    return tokens.map((token, index) => {
        const matches: PhraseMatch<Label>[] = [];
        for (const pattern of token.patterns) {
            for (const { label, terms } of phraseIndex.get(pattern) ?? []) {
                const tokenIndexes = completeMatch(terms, tokens, [index]);
                if (tokenIndexes) {
                    matches.push({ label, tokenIndexes });
                }
            }
        }
        return matches;
    });
}

/** Replaces the tokens of each match with one that matches no term. */
export function maskPhrases<Label>(
    phraseIndex: PhraseIndex<Label>,
    tokens: Token[],
): Token[] {
    const maskedIndexes = new Set(
        findPhrases(phraseIndex, tokens)
            .flat()
            .flatMap((match) => match.tokenIndexes),
    );
    return tokens.map((token, index) =>
        maskedIndexes.has(index)
            ? { patterns: new Set(), isFiller: false }
            : token,
    );
}
