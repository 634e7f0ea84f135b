import { type SpellingVocabulary, splitList } from "./vocabulary";

/** Gives "Ü", "ue" and "u" one spelling and shortens stretched letters. Phrases and messages both pass through it. */
export function normalizeLetters(text: string): string {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f'’‘`´]/g, "")
        .replace(/([a-z])\1{2,}/g, "$1")
        .replaceAll("ß", "ss")
        .replace(/([aou])e/g, "$1");
}

/** Substituted letters are not tolerated: they yield other words, such as "dragged" for "drugged". */
function listTypos(word: string): string[] {
    const typos: string[] = [];
    for (let index = 1; index < word.length; index++) {
        const prefix = word.slice(0, index);
        const letter = word.charAt(index);
        const suffix = word.slice(index + 1);
        typos.push(prefix + letter + letter + suffix);
        if (suffix !== "") {
            typos.push(prefix + suffix);
            typos.push(prefix + suffix.charAt(0) + letter + suffix.slice(1));
        }
    }
    return typos.filter((typo) => typo !== word);
}

/** Maps each variant and typo to its standard spelling. */
export function createSpellingMap(
    vocabularies: SpellingVocabulary[],
): Map<string, string> {
    const spellingMap = new Map<string, string>();
    for (const { typoTolerantWords, variants } of vocabularies) {
        for (const word of splitList(normalizeLetters(typoTolerantWords))) {
            for (const typo of listTypos(word)) {
                spellingMap.set(typo, word);
            }
        }
        for (const [standard, list] of Object.entries(variants)) {
            for (const variant of splitList(normalizeLetters(list))) {
                spellingMap.set(variant, normalizeLetters(standard));
            }
        }
    }
    return spellingMap;
}

/** Returns the words of each clause of text, in their standard spelling. Three emoji count as words. */
export function splitClauses(
    text: string,
    spellingMap: Map<string, string>,
): string[][] {
    return text
        .replaceAll("🆘", " sos ")
        .replace(/😂|🤣/g, " haha ")
        .split(/[.,;:!?…\n]/)
        .map((clause) => splitWords(clause, spellingMap))
        .filter((words) => words.length > 0);
}

function splitWords(text: string, spellingMap: Map<string, string>): string[] {
    const rawWords = normalizeLetters(text).match(/[a-z0-9]+/g) ?? [];
    const words: string[] = [];
    let previousWord: string | undefined;
    for (const word of rawWords) {
        const contraction = spellingMap.get(`${previousWord} ${word}`);
        if (contraction) {
            words.pop();
        }
        words.push(contraction ?? spellingMap.get(word) ?? word);
        previousWord = contraction ? undefined : word;
    }
    return words.flatMap((word) => word.split(" "));
}
