import {
    createPhraseIndex,
    createTokens,
    findPhrases,
    maskPhrases,
} from "@/screens/companion/detection/phraseMatcher";

const createIndex = (list) => createPhraseIndex([["label", list]]);
const tokenizeText = (text) => createTokens(text.split(" "), new Set(["just"]));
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

test("masking removes a phrase's words and keeps those in its gap", () => {
    const tokens = maskPhrases(
        createIndex("phone ... dead"),
        tokenizeText("phone stolen and dead"),
    );

    expect(hasMatch("dead", tokens)).toBe(false);
    expect(hasMatch("stolen", tokens)).toBe(true);
});
