import { english } from "./english";
import { german } from "./german";
import {
    createPhraseIndex,
    createTokens,
    findPhrases,
    removeMaskedMatches,
} from "./phraseMatcher";
import { type Concept, type PhraseList, splitList } from "./vocabulary";
import { createSpellingMap, normalizeLetters, splitClauses } from "./words";

function compileVocabularies() {
    const vocabularies = [english, german];
    return {
        spellingMap: createSpellingMap(vocabularies),
        fillerWords: new Set(
            vocabularies.flatMap(({ fillerWords }) =>
                splitList(normalizeLetters(fillerWords)),
            ),
        ),
        harmlessIndex: createPhraseIndex(
            vocabularies.map(({ harmlessPhrases }) => [
                "harmless",
                harmlessPhrases,
            ]),
        ),
        conceptIndex: createPhraseIndex(
            vocabularies.flatMap(
                ({ concepts }) =>
                    Object.entries(concepts) as [Concept, PhraseList][],
            ),
        ),
    };
}

/** Compiled on first use, which keeps the work out of the app's launch. */
let compiledVocabularies: ReturnType<typeof compileVocabularies> | undefined;

/** Returns, for each word of text, the concepts whose phrase starts there in either language. */
export function findConcepts(text: string): Concept[][] {
    compiledVocabularies ??= compileVocabularies();
    const { spellingMap, fillerWords, harmlessIndex, conceptIndex } =
        compiledVocabularies;
    const tokens = createTokens(splitClauses(text, spellingMap), fillerWords);
    const matchesByToken = findPhrases(conceptIndex, tokens);
    return removeMaskedMatches(matchesByToken, harmlessIndex, tokens).map(
        (matches) => matches.map(({ label }) => label),
    );
}
