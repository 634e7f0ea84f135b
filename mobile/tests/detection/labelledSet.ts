import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

const shuffleSeed = "isara-detection-1";

/** Returns one group per language and label. In a file, a "[label]" line starts a group. */
function readGroups() {
    return ["en", "de"].flatMap((language) =>
        readFileSync(path.join(__dirname, `utterances.${language}.txt`), "utf8")
            .split(/^\[/m)
            .slice(1)
            .map((section) => {
                const [heading, ...texts] = section.trim().split("\n");
                const label = heading.replace("]", "");
                return texts.map((text) => ({ language, label, text }));
            }),
    );
}

function getShuffleKey({ text }) {
    return createHash("sha256").update(shuffleSeed).update(text).digest("hex");
}

const shuffledUtterances = readGroups().flatMap((group) =>
    group.sort((first, second) =>
        getShuffleKey(first) < getShuffleKey(second) ? -1 : 1,
    ),
);

/** The model-labelled set, halved within each language and label by a seeded shuffle. */
export const labelledSet = {
    tuning: shuffledUtterances.filter((_, index) => index % 2 === 0),
    heldOut: shuffledUtterances.filter((_, index) => index % 2 === 1),
};
