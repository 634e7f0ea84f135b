import { english } from "@/screens/companion/detection/english";
import { german } from "@/screens/companion/detection/german";
import { splitList } from "@/screens/companion/detection/vocabulary";
import {
    createSpellingMap,
    normalizeLetters,
} from "@/screens/companion/detection/words";

const vocabularies = [english, german];
const phrases = vocabularies
    .flatMap(({ concepts, harmlessPhrases }) => [
        ...Object.values(concepts),
        harmlessPhrases,
    ])
    .flatMap((list) => splitList(normalizeLetters(list)));

test("every phrase follows the notation", () => {
    const pattern = String.raw`(\*?[a-z0-9]+|[a-z0-9]+\*|\^|\$)`;
    const term = `${pattern}(/${pattern})*`;
    const notation = new RegExp(String.raw`^${term}( (\.\.\. )?${term})*$`);

    expect(phrases.filter((phrase) => !notation.test(phrase))).toEqual([]);
});

// A variant or typo is replaced before matching, so a phrase that contains one cannot match.
test("no phrase contains a variant or typo of either language", () => {
    const spellingMap = createSpellingMap(vocabularies);
    const containsVariant = (phrase) =>
        phrase.split(/[ /]/).some((word) => spellingMap.has(word));

    expect(phrases.filter(containsVariant)).toEqual([]);
});
