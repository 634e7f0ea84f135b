import type { SpellingVocabulary } from "../vocabulary";

export const spelling: SpellingVocabulary = {
    variants: {
        ein: "nen, nem, ner, einen, einem",
        eingesperrt: "eigsperrt, eingsperrt",
        gehen: "gehn",
        gerade: "grad, grade, grd",
        gesagt: "gsagt",
        geschlagen: "gschlagn, gschlagen",
        hab: "habe, hob, habs",
        hat: "hod",
        helft: "helfts",
        heute: "heut",
        hilfe: "hilfr, hilfw, hilge",
        ist: "isch",
        jemand: "jmd, jemanden, jemandem, irgendwer, irgendjemand, oana",
        jetzt: "jz, jetz, jetzat",
        kann: "kan",
        kein: "keine, keinen, keinem, koa, koan",
        komm: "komme, kimm",
        kommt: "kimmt",
        leben: "lebn",
        mag: "mog",
        mein: "meine, meinen, meinem, meiner, meines, mei",
        mich: "mi",
        mir: "ma",
        nicht: "nich, ned, net, nit, nciht",
        "nicht mehr": "nimmer, nimma, nichtmehr",
        nichts: "nix",
        schon: "scho",
        sein: "seine, seinen, seinem, seiner, seines",
        selbst: "selber",
        umbringen: "umbringa, umbringn",
        "vor dem": "vorm",
        was: "etwas, irgendwas, irgendetwas, iwas, wos",
        wehtun: "weh tun",
        werde: "werd",
        will: "wui",
        würde: "würd",
    },
    typoTolerantWords: `
        aggressiv, angegriffen, angst, bedroht, bewusstlos, doppelt, eingesperrt
        festgehalten, gefahr, geritzt, geschlagen, gespiked, getränk, getrunken
        gewürgt, gezwungen, hilfe, hinterher, komisch, kommt, messer, notfall
        polizei, schnell, schwindelig, selbstmord, sterben, suizid, suizidal
        suizidgedanken, tabletten, treppenhaus, tropfen, überfallen, umbringen
        verfolgen, verfolgt, vergewaltigt, verschwommen, versteckt, wohnung
        zurück`,
    fillerWords: `
        aber, absolut, also, auch, bitte, dann, dauernd, denn, doch, eben, echt
        eh, ehrlich, eigentlich, einfach, endlich, erneut, ernsthaft, extrem, ey
        fast, ganz, gar, gerade, gleich, halt, heute, hier, immer, irgendwann
        irgendwie, ja, jetzt, komplett, lieber, mal, manchmal, mega, nachts
        nämlich, noch, nur, oft, plötzlich, richtig, schon, sehr, so, sofort
        sonst, ständig, total, überhaupt, vielleicht, voll, völlig, vorhin
        wieder, wirklich, wohl, ziemlich`,
};
