const sentenceEnd = /[.!?…]+["“”'’»«)]*\s+|\n\s*/g;
/** "z. B.", "e.g.", "ca." and the ordinal in "3. Mai" end no sentence. */
const abbreviation =
    /(^|[\s.(])([a-z]|\d{1,2}|bzw|ca|dr|evtl|ggf|mr|mrs|ms|nr|str|vs)\.\s+$/i;

/**
 * Returns the sentence that begins at `startIndex`, with its trailing whitespace, or "" while none is complete.
 * Once `isTextComplete`, the rest of the text counts as a sentence.
 */
export function findSentence(
    text: string,
    startIndex: number,
    isTextComplete: boolean,
): string {
    const rest = text.slice(startIndex);
    for (const match of rest.matchAll(sentenceEnd)) {
        const sentence = rest.slice(0, match.index + match[0].length);
        if (sentence.trim() !== "" && !abbreviation.test(sentence)) {
            return sentence;
        }
    }
    return isTextComplete && rest.trim() !== "" ? rest : "";
}
