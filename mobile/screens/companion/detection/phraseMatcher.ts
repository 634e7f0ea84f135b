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
interface Token {
    /** Each pattern that matches the word: "hit", "h*", "hi*", "hit*", "*t", "*it" and "*hit". */
    patterns: Set<string>;
    isFiller: boolean;
    clauseIndex: number;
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

function listPatterns(word: string): Set<string> {
    const patterns = new Set([word]);
    const affixLength = Math.min(word.length, maxAffixLength);
    for (let length = 1; length <= affixLength; length++) {
        patterns.add(`${word.slice(0, length)}*`);
        patterns.add(`*${word.slice(-length)}`);
    }
    return patterns;
}

/** Returns a token for each word of clauses, between the tokens "^" and "$". */
export function createTokens(
    clauses: string[][],
    fillerWords: Set<string>,
): Token[] {
    const createToken = (word: string, clauseIndex: number): Token => ({
        patterns: listPatterns(word),
        isFiller: fillerWords.has(word),
        clauseIndex,
    });
    return [
        createToken("^", 0),
        ...clauses.flatMap((words, clauseIndex) =>
            words.map((word) => createToken(word, clauseIndex)),
        ),
        createToken("$", clauses.length - 1),
    ];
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

/**
 * Removes each match that shares a token with a mask, unless it contains the whole
 * mask and more: "hit me up against" outranks the mask "hit me up". A mask that
 * spans two clauses is ignored.
 */
export function removeMaskedMatches<Label>(
    matchesByToken: PhraseMatch<Label>[][],
    maskIndex: PhraseIndex<unknown>,
    tokens: Token[],
): PhraseMatch<Label>[][] {
    const masksByToken = tokens.map((): number[][] => []);
    for (const { tokenIndexes } of findPhrases(maskIndex, tokens).flat()) {
        const clauseIndexes = new Set(
            tokenIndexes.map((index) => tokens[index]?.clauseIndex),
        );
        if (clauseIndexes.size === 1) {
            for (const index of tokenIndexes) {
                masksByToken[index]?.push(tokenIndexes);
            }
        }
    }
    return matchesByToken.map((matches) =>
        matches.filter(({ tokenIndexes }) =>
            tokenIndexes
                .flatMap((index) => masksByToken[index] ?? [])
                .every((mask) => isProperSubset(mask, tokenIndexes)),
        ),
    );
}

function isProperSubset(subset: number[], superset: number[]): boolean {
    return (
        subset.length < superset.length &&
        subset.every((item) => superset.includes(item))
    );
}
