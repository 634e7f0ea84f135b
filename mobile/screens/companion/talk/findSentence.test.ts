import { findSentence } from "./findSentence";

test.each([
    ["Hello there. How", "Hello there. "],
    ["Call 112. Then", "Call 112. "],
    ["Sag „Nein.“ Dann", "Sag „Nein.“ "],
    ["One\nTwo", "One\n"],
    ["Geh z. B. am 3. Mai hin! Oder", "Geh z. B. am 3. Mai hin! "],
    ["It costs 3.", ""],
    ["Still growing", ""],
])(
    "the first sentence of the growing text %j is %j",
    (text, expectedSentence) => {
        expect(findSentence(text, 0, false)).toBe(expectedSentence);
    },
);

test("the rest of a complete text is a sentence, unless it is blank", () => {
    expect(findSentence("One. Two", 5, true)).toBe("Two");
    expect(findSentence("One. \n", 4, true)).toBe("");
});
