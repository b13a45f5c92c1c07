import { getLineage, type Term } from '../../dictionary/term';
import { CONNECTIVES } from '../vocabulary';
import { getWordTerms, isProper, isSignificant, readWords, type Word } from '../words';

/** True if `nameWords` name a wine without the `region` that follows them. */
function isCompleteWithout(region: Term, nameWords: Word[]): boolean {
  // After a connective, the region is part of the name: "Vermentino di Sardegna".
  if (CONNECTIVES.has(nameWords.at(-1)?.token ?? '')) return false;
  if (region.isGeneric) return nameWords.some(isSignificant);
  const isGrapeOrAppellation = (term: Term): boolean =>
    term.kind === 'grape' || (term.kind === 'region' && !getLineage(region).includes(term));
  return nameWords.some(isProper) && getWordTerms(nameWords).some(isGrapeOrAppellation);
}

/** Removes the regions that end a wine's name with no punctuation: "Kestrel Malbec Mendoza". */
export function removeOrigin(name: string): string {
  const words = readWords(name, 'wine');
  const region = words.at(-1)?.term;
  if (region?.kind !== 'region') return name;

  const nameWords = words.slice(0, words.findLastIndex(({ term }) => term !== region) + 1);
  if (!isCompleteWithout(region, nameWords)) return name;

  const parts = name.split(' ');
  while (readWords(parts.join(' '), 'wine').length > nameWords.length) parts.pop();
  const shortName = parts.join(' ');
  // A hyphen or an apostrophe may join the region to the word before it.
  return readWords(shortName, 'wine').length < nameWords.length ? name : removeOrigin(shortName);
}
