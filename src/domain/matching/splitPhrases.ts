/** Punctuation between the parts of a line. A hyphen or a slash counts only beside a space. */
export const PHRASE_SEPARATOR = /[,;:|•·©®()[\]–—]| [-/]|[-/] /;

/** Splits "Pale Ale, Sierra Nevada (California)" into its three parts. */
export function splitPhrases(text: string): string[] {
  return text
    .split(PHRASE_SEPARATOR)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}
