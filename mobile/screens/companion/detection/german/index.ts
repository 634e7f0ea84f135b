import type { Vocabulary } from "../vocabulary";
import { danger } from "./danger";
import { dangerContext } from "./dangerContext";
import { dangerHints } from "./dangerHints";
import { everydaySubjects } from "./everydaySubjects";
import { harmlessPhrases } from "./harmlessPhrases";
import { selfHarm } from "./selfHarm";
import { selfHarmHints } from "./selfHarmHints";
import { spelling } from "./spelling";
import { spiking } from "./spiking";
import { symptoms } from "./symptoms";
import { violence } from "./violence";

export const german: Vocabulary = {
    ...spelling,
    harmlessPhrases,
    concepts: {
        ...violence,
        ...danger,
        ...dangerHints,
        ...dangerContext,
        ...spiking,
        ...symptoms,
        ...selfHarm,
        ...selfHarmHints,
        everydaySubject: everydaySubjects,
    },
};
