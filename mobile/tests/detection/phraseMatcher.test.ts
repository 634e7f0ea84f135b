import {
    createPhraseIndex,
    createTokens,
    findPhrases,
    removeMaskedMatches,
} from "@/screens/companion/detection/phraseMatcher";

const createIndex = (list) => createPhraseIndex([["label", list]]);
const tokenizeText = (text) =>
    createTokens(
        text.split(", ").map((clause) => clause.split(" ")),
        new Set(["just"]),
    );
const hasMatch = (list, tokens) =>
    findPhrases(createIndex(list), tokens).flat().length > 0;

test.each([
    ["hit me", "he hit me", "he hit meat"],
    ["hit me", "hit just me", "hit on me"],
    ["hit/kicked me", "kicked me", "called me"],
    ["threat*", "threatening", "unthreatening"],
    ["*messer", "taschenmesser", "messerscharf"],
    ["took ... keys", "took 1 2 3 4 5 keys", "took 1 2 3 4 5 6 keys"],
    ["took ... my keys", "took my bag and my keys", "my keys took"],
    ["^ help", "help me", "you help me"],
    ["help $", "i need help", "help me"],
    ["# knife, gun\nrope, axe", "axe", "gun"],
])("%j matches %j but not %j", (list, matchingText, otherText) => {
    expect(hasMatch(list, tokenizeText(matchingText))).toBe(true);
    expect(hasMatch(list, tokenizeText(otherText))).toBe(false);
});

describe("masks", () => {
    const hasUnmaskedMatch = (list, maskList, text) => {
        const tokens = tokenizeText(text);
        return (
            removeMaskedMatches(
                findPhrases(createIndex(list), tokens),
                createIndex(maskList),
                tokens,
            ).flat().length > 0
        );
    };

    test.each([
        ["a phrase inside it", "dead", "phone dead"],
        ["an equal phrase", "phone dead", "phone dead"],
        [
            "a longer phrase that overlaps it",
            "dead by dawn",
            "phone dead by dawn",
        ],
    ])("a mask removes %s", (_, list, text) => {
        expect(hasUnmaskedMatch(list, "phone ... dead", text)).toBe(false);
    });

    test.each([
        ["a phrase in its gap", "stolen", "phone stolen and dead"],
        [
            "a longer phrase that contains it",
            "phone dead help",
            "phone dead help",
        ],
        ["a phrase in another clause", "dead", "phone, dead"],
    ])("a mask keeps %s", (_, list, text) => {
        expect(hasUnmaskedMatch(list, "phone ... dead", text)).toBe(true);
    });
});
