import { areTokensSimilar } from '../compareTokens';
import type { Phrase } from '../lineWords';
import { isCodeOrTown, isInitial, isProper, isSignificant, type Word } from '../words';
import { isSpelledBy } from './alignWords';
import type { Comparison } from './compareDrink';
import { isAnnotation } from './isAnnotation';

/** A minor word is an initial, or part of a grape, style or region. Any other word weighs 1. */
const SHARED_MINOR_WORD_WEIGHT = 0.5;
/** Menus often leave out a grape or a style that the label has. */
const MISSING_MINOR_WORD_WEIGHT = 0.175;
/** An unknown word apart from the name is usually a town, an importer or a remark. */
const REMARK_WORD_WEIGHT = 0.25;
/** A long remark is no more evidence of another drink than a short one. */
const MAX_REMARK_WEIGHT = 0.35;
/** What OCR makes of an ornament or small print: two letters, or a digit among letters. */
const NOISE = /^(?![ivx]+$)[a-z]{2}$|^(?=.*\d)(?:\d*[a-z]){3}/;
const NOISE_WEIGHT = 0.35;

/** True if the drink has a name and a grape, and `phrase` has all of its words. */
function spellsWholeWine({ words }: Phrase, { nameWords, producerWords }: Comparison): boolean {
  const hasNameAndGrape =
    nameWords.some(isProper) && nameWords.some(({ term }) => term?.kind === 'grape');
  return hasNameAndGrape && isSpelledBy([...producerWords, ...nameWords], words);
}

/**
 * True if the `words` of a line's first phrase name another drink. They do not if they have the
 * drink's name or an appellation, or are a label before the whole wine: "Staff Pick, Kestrel Merlot".
 */
function opensWithOtherName(words: Word[], comparison: Comparison): boolean {
  const { lineWords, sharedWords } = comparison;
  const hasNameOrRegion = words.some((word) =>
    isProper(word) ? sharedWords.has(word) : word.term?.kind === 'region',
  );
  if (hasNameOrRegion) return false;
  return !lineWords.phrases.slice(1).some((phrase) => spellsWholeWine(phrase, comparison));
}

/** Returns those of a phrase's `words` that directly follow or interrupt the drink's name. */
function findAdjacentWords(words: Word[], comparison: Comparison): Word[] {
  const { nameWords, producerWords, sharedWords } = comparison;
  const firstToken = [...producerWords, ...nameWords].find(isSignificant)?.foldedToken ?? '';
  const isShared = (word?: Word): word is Word => word !== undefined && sharedWords.has(word);
  // Text before the drink's first word is the menu's own label: "Light and fresh Kestrel Merlot".
  const isInsideName = (word?: Word): boolean =>
    isShared(word) && !areTokensSimilar(word.foldedToken, firstToken);
  return words.filter((_, index) => isShared(words[index - 1]) || isInsideName(words[index + 1]));
}

/** Returns the words of the line that would make it another drink if they were extra. */
function findNamingWords(comparison: Comparison): Word[] {
  return comparison.lineWords.phrases.flatMap((phrase, phraseIndex) => {
    const words = phrase.words.filter(isSignificant);
    if (phrase.isQuoted) return words;
    if (comparison.hasQuotedName) return [];
    if (phraseIndex === 0 && opensWithOtherName(words, comparison)) return words;
    return findAdjacentWords(words, comparison);
  });
}

function computeExtraWeight(comparison: Comparison): number {
  const { words } = comparison.lineWords;
  const namingWords = findNamingWords(comparison);
  let nameWeight = 0;
  let remarkWeight = 0;
  for (const word of comparison.extraWords) {
    if (isAnnotation(word, comparison)) continue;
    if (namingWords.includes(word)) {
      nameWeight += NOISE.test(word.token) ? NOISE_WEIGHT : 1;
    } else if (!word.term && !isCodeOrTown(word, words)) {
      remarkWeight += REMARK_WORD_WEIGHT;
    }
  }
  // If only a brand is shared, a long remark probably names another of its drinks, so it has no cap.
  const isBrandAlone = words.every((word) => word.isBrand === comparison.sharedWords.has(word));
  return nameWeight + (isBrandAlone ? remarkWeight : Math.min(remarkWeight, MAX_REMARK_WEIGHT));
}

function sumWeights(words: readonly Word[], minorWeight: number): number {
  const isMinor = (word: Word): boolean => word.role === 'descriptor' || isInitial(word);
  return words.reduce((sum, word) => sum + (isMinor(word) ? minorWeight : 1), 0);
}

/** Returns the share, from 0 to 1 by weight, of both sides' words that the two have in common. */
export function computeSimilarity(comparison: Comparison): number {
  const { lineWords, nameWords, producerWords, sharedWords, missingWords } = comparison;
  // A name such as "Vin de Maison" has only fillers, which then must identify it.
  const hasOnlyFillers = !nameWords.some(isSignificant);
  const isCounted = (word: Word): boolean =>
    sharedWords.has(word) && (hasOnlyFillers || isSignificant(word));
  const isNamed = hasOnlyFillers ? nameWords.every(isCounted) : nameWords.some(isCounted);
  if (!isNamed || !lineWords.words.some(isCounted)) return 0;

  const countedWords = [...nameWords, ...producerWords].filter(isCounted);
  const distinctWords = [...new Map(countedWords.map((word) => [word.token, word])).values()];
  const sharedWeight = sumWeights(distinctWords, SHARED_MINOR_WORD_WEIGHT);
  // A missing term counts once, however many words it has: "Cabernet Sauvignon".
  const omissions = missingWords.filter(
    ({ term }, index) => !term || term !== missingWords[index - 1]?.term,
  );
  const missingWeight = sumWeights(omissions, MISSING_MINOR_WORD_WEIGHT);
  return sharedWeight / (sharedWeight + missingWeight + computeExtraWeight(comparison));
}
