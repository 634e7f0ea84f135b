/** The stems of the German words that can exceed a line at 200% text, each with "-" at its break. */
const hyphenatedWords = `
    abge-schlossen abschließ-bar aktuali-sier anmelde-adresse arbeits-platz aufenthalts-ort
    aufenthalts-titel ausge-schaltet ausweis-kopie ausweis-prüfung automa-tisch beleidi-gend
    benach-richtig berück-sichtig beschrei-bung biome-trisch blockie-rung deutsch-land
    eifer-süchtig einge-schaltet einstel-lung einwil-ligung entschei-d fehl-geschlagen
    fehl-versuch formulie-rung fortzu-fahren frei-gegeben funktio-nier geburts-datum
    gewalt-tätig gewerb-lich gleicher-maßen heimweg-telefon herunter-laden herzdruck-massage
    hilfe-telefon hinaus-begleit kontakt-daten krisen-telefon lebens-gefahr liebes-betrug länder-vorwahl
    minder-jährig mindest-alter mittei-lung modera-tion normaler-weise notfall-alarm
    notruf-säule öffent-lich öffnungs-zeit orientie-rung partner-lokal personal-ausweis
    regel-verstoß rettungs-dienst schief-gelaufen sechs-stellig sicherheits-funktion
    sicherheits-hinweis sicherheits-timer sprech-stelle spuren-sicherung telefon-nummer
    über-springen unbeob-achtet unter-brechen unter-stützung verab-schiede verifi-zier
    verlet-zung verschwin-de versehent-lich vertrauens-person vertrau-lich video-gespräch
    voll-ständig vorbei-kommen weiterzu-machen wieder-herstell zertifi-zier zurück-gemeldet
    zurück-gezogen zurück-zuholen
`;

/** Matches the part of a word that precedes its break. */
const wordHeadPattern = new RegExp(
    hyphenatedWords
        .trim()
        .split(/\s+/)
        .map((word) => word.replace(/-(.+)/, "(?=$1)"))
        .join("|"),
    "gi",
);

/** React Native does not hyphenate on iOS, where a word wider than its line breaks at any letter. */
export function insertSoftHyphens(text: string): string {
    return text.replace(wordHeadPattern, "$&\u00AD");
}

/** Lets an email address that is wider than its line break before the "@", not at any letter. */
export function insertEmailBreaks(text: string): string {
    return text.replaceAll("@", "\u200B@");
}
