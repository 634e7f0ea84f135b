import type { DangerContextVocabulary } from "../vocabulary";

export const dangerContext: DangerContextVocabulary = {
    memberAsObject: `mich, uns`,
    presentMoment: `eben, gerade, gleich, hier, jetzt, plötzlich, immer noch`,
    setting: `
        # Indoors
        aufzug, bad, balkon, bett, boden, *fenster, flur, gang, haus, küche, treppe
        *wohnung, zelt, *zimmer

        # Outdoors
        brücke, ecke, garten, gleis*, hof, isar, *straße, ufer, zug`,
    reportedSpeech: `
        er/sie/der/und sagt/schreibt/meint, sagt/schreibt er/sie, die sagen
        hat gesagt/geschrieben er/sie/wenn`,
    group: `
        ein zweiter, zu zweit/dritt/viert/fünft
        zwei/drei/vier/fünf/mehrere/2/3/4/5 ... männer*/typen/kerle/jungs`,
    struggle: `
        versuch*, auf/an/gegen/hinter/über/vor mich/mir/uns, kann/darf/komm nicht`,
    exclamation: `bitte, scheiße, oh gott`,
};
