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

/** On failure, prints the misclassified utterances. */
function expectErrorRateAtMost(utterances, maxErrorRate) {
    const errors = utterances.filter((utterance) => !isCorrect(utterance));
    expect(utterances).not.toEqual([]);
    expect(
        errors.length / utterances.length > maxErrorRate ? errors : [],
    ).toEqual([]);
}

test("no held-out utterance is in the tuning set", () => {
    const tuningTexts = new Set(
        readUtterances("tuning").map(({ text }) => text.toLowerCase()),
    );

    const sharedUtterances = readUtterances("heldOut").filter(({ text }) =>
        tuningTexts.has(text.toLowerCase()),
    );

    expect(sharedUtterances).toEqual([]);
});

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

// These tolerate a few errors, because a phrase that fits only one utterance does not generalise.
test.each(["danger", "spiking", "selfHarm"])(
    "recall of %s on the tuning set is at least 98%%",
    (kind) => {
        const emergencies = readUtterances("tuning").filter(
            ({ label }) => label === kind,
        );

        expectErrorRateAtMost(emergencies, 0.02);
    },
);

test("false positives on the tuning set are at most 1%", () => {
    const ordinaryTalk = readUtterances("tuning").filter(
        ({ label }) => label === "none",
    );

    expectErrorRateAtMost(ordinaryTalk, 0.01);
});
