import { getLineage } from '../../dictionary/term';
import { CONNECTIVES } from '../vocabulary';
import { getWordTerms, isProper, isSignificant, readWords } from '../words';

/** Removes the regions that end a wine's name with no punctuation: "Alamos Malbec Mendoza". */
export function removeOrigin(name: string): string {
  const words = readWords(name, 'wine');
  const region = words.at(-1)?.term;
  if (region?.kind !== 'region') return name;

  const nameWords = words.slice(0, words.findLastIndex(({ term }) => term !== region) + 1);
  const isNamedWithout = getWordTerms(nameWords).some(
    (term) =>
      term.kind === 'grape' || (term.kind === 'region' && !getLineage(region).includes(term)),
  );
  // The region is part of "Vermentino di Sardegna".
  const isOrigin =
    (region.isGeneric
      ? nameWords.some(isSignificant)
      : isNamedWithout && nameWords.some(isProper)) &&
    !CONNECTIVES.has(nameWords.at(-1)?.token ?? '');
  if (!isOrigin) return name;

  const parts = name.split(' ');
  while (readWords(parts.join(' '), 'wine').length > nameWords.length) parts.pop();
  const shortName = parts.join(' ');
  // A hyphen or an apostrophe may join the region to the word before it.
  return readWords(shortName, 'wine').length < nameWords.length ? name : removeOrigin(shortName);
}
