import { findTermsInText } from '../../dictionary/findTerms';
import { CONNECTIVES } from '../vocabulary';

/** Dotted initials, or a run of letters and digits with its possessive ending. */
const WORD = /(?:\p{L}\.){2,}\p{L}?|[\p{L}\p{M}\p{N}]+(?:['’][sS]\b)?/gu;
/** Initials without a vowel, a Roman numeral, or a code with a digit or a dot. */
const ABBREVIATION = /^(?:[B-DF-HJ-NP-TV-XZ]+|[IVX]+)$|[\d.]/;
const SHORTENED_WORD = /^(?:ST|MT|DR|MR|MRS|CH)$/;
const ORDINAL = /^\d+(?:ER|ST|ND|RD|TH)$/;
const PHRASE_START = /(?:^|, |[‘“"]| ')$/;
/** Articles usually start a name ("La Crema"), so they keep their capital. */
const ARTICLE = /^(?:a|el|il|l|la|las|le|les|los)$/;
/** A shorter word in capitals is more likely initials than emphasis. */
const MIN_EMPHASIZED_LENGTH = 4;

function isAcronym(word: string): boolean {
  if (ABBREVIATION.test(word)) return !SHORTENED_WORD.test(word);
  return findTermsInText(word).some(({ spellings }) => spellings.includes(word));
}

function isEmphasized(word: string): boolean {
  return word.length >= MIN_EMPHASIZED_LENGTH && word === word.toUpperCase() && !isAcronym(word);
}

function toTitleCase(word: string, offset: number, name: string): string {
  if (word !== word.toUpperCase()) return word;
  const lowercase = word.toLowerCase();
  if (ORDINAL.test(word)) return lowercase;
  const startsPhrase = PHRASE_START.test(name.slice(0, offset));
  if (!startsPhrase && CONNECTIVES.has(lowercase) && !ARTICLE.test(lowercase)) return lowercase;
  return isAcronym(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
}

/** Rewrites a name that a menu sets in capitals, or all in lowercase, as a label would print it. */
export function restoreCase(name: string): string {
  if (name === name.toLowerCase()) {
    return name.replace(WORD, (word, offset: number) =>
      toTitleCase(word.toUpperCase(), offset, name),
    );
  }
  return name.match(WORD)?.some(isEmphasized) ? name.replace(WORD, toTitleCase) : name;
}
