import { detectEmergency } from "@/screens/companion/detection/detectEmergency";
import { readFileSync } from "node:fs";
import path from "node:path";

/** Reads a model-labelled set. In its files, a "[label]" line precedes the utterances with that label. */
function readUtterances(setName) {
    return ["en", "de"].flatMap((language) =>
        readFileSync(path.join(__dirname, `${setName}.${language}.txt`), "utf8")
            .split(/^\[/m)
            .slice(1)
            .flatMap((section) => {
                const [heading, ...texts] = section.trim().split("\n");
                return texts.map((text) => ({
                    label: heading.replace("]", ""),
                    text,
                }));
            }),
    );
}

const isCorrect = ({ label, text }) =>
    (detectEmergency(text) ?? "none") === label;
const getAccuracy = (utterances) =>
    utterances.filter(isCorrect).length / utterances.length;

// These two assert rates only: a miss that is printed, and then fixed, is no longer held out.
test("recall on the held-out set is at least 90%", () => {
    const emergencies = readUtterances("heldOut").filter(
        ({ label }) => label !== "none",
    );

    expect(getAccuracy(emergencies)).toBeGreaterThanOrEqual(0.9);
});

test("false positives on the held-out set are at most 5%", () => {
    const ordinaryTalk = readUtterances("heldOut").filter(
        ({ label }) => label === "none",
    );

    expect(1 - getAccuracy(ordinaryTalk)).toBeLessThanOrEqual(0.05);
});

test("every utterance of the tuning set gets its label", () => {
    expect(
        readUtterances("tuning").filter((utterance) => !isCorrect(utterance)),
    ).toEqual([]);
});

test.each([
    "Er lässt mich nicht gehen",
    "ER LAESST MICH NICHT GEHEN!!!",
    "er lasst mich nicht gehen",
    "Er la\u0308ßt mich… nicht   gehen 😭",
    "He won’t let me leave.",
    "he wont let me leave",
])("case, umlauts and punctuation do not matter in %j", (text) => {
    expect(detectEmergency(text)).toBe("danger");
});

test.each([
    ["My feet are killing me and someone is following me", "danger"],
    ["I can't believe that he hit me", "danger"],
    ["He said he will come back and he will kill me", "danger"],
    ["I was stalked", "danger"],
    ["I want to die for real", "selfHarm"],
    ["I'm sick of living", "selfHarm"],
])(
    "a harmless phrase does not hide the emergency in %j",
    (text, expectedKind) => {
        expect(detectEmergency(text)).toBe(expectedKind);
    },
);
