import type { Category } from '../drink';
import { getOrCreate } from '../getOrCreate';
import { readWords, type Word } from '../matching/words';
import { findStrength } from '../menu/figures';
import { compareText } from '../text';
import { findConflicts, type KnownTokens } from './findConflicts';
import { listNameForms } from './listNameForms';
import { readNameWords } from './nameTokens';
import { pairWords, type WordPair } from './pairWords';
import {
  MAX_CANDIDATE_COUNT,
  type Candidate,
  type CatalogDrink,
  type CatalogEntry,
} from './protocol';

export interface ScoredForm {
  text: string;
  score: number;
}

/** Keeps a name that may be another drink under the score that a suggestion needs. */
const CONFLICT_FACTOR = 0.8;
/** These two only rank the name that the line spells out above one that it abbreviates. */
const UNPAIRED_WORD_FACTOR = 0.995;
const SHORT_FORM_FACTOR = 0.99;
const SCORE_DECIMAL_COUNT = 3;
/** `tokenizeName` removes these words from an age, but not once OCR has damaged one of them. */
const AGE_UNIT = /(?<=\d )years? old\b/i;

function sumLengths(words: Word[]): number {
  return words.reduce((sum, { token }) => sum + token.length + 1, 0);
}

/** Counts over both sides of the pair: two for a replaced letter, one for a missing letter. */
function countDifferingLetters({ line, name, editCount }: WordPair): number {
  return 2 * editCount - Math.abs(line.foldedText.length - name.foldedText.length);
}

/** Scores catalog names from 0 to 1 by their order-independent edit distance to one menu line. */
export class LineScorer {
  private readonly wordsByCategory = new Map<Category, Word[]>();

  constructor(
    private readonly line: string,
    private readonly knownTokens: KnownTokens = { anywhere: [], inContext: [] },
  ) {}

  /** Returns the best `MAX_CANDIDATE_COUNT` of `entries`, best first. */
  rankEntries(entries: CatalogEntry[]): Candidate[] {
    return entries
      .map(({ id, metadata }) => ({ id, score: this.findBestForm(metadata).score, metadata }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score || compareText(first.id, second.id))
      .slice(0, MAX_CANDIDATE_COUNT);
  }

  /** Returns the form of the name of `drink` that is nearest to the line. */
  findBestForm(drink: CatalogDrink): ScoredForm {
    return listNameForms(drink)
      .map((text, index) => {
        const score = this.scoreForm(text, drink) * (index === 0 ? 1 : SHORT_FORM_FACTOR);
        return { text, score: Number(score.toFixed(SCORE_DECIMAL_COUNT)) };
      })
      .reduce((best, form) => (form.score > best.score ? form : best));
  }

  private scoreForm(text: string, drink: CatalogDrink): number {
    const { line, knownTokens, wordsByCategory } = this;
    const { category } = drink;
    const lineWords = getOrCreate(wordsByCategory, category, () => readNameWords(line, category));
    const nameWords = readNameWords(text, category);
    const ageWords = readWords(AGE_UNIT.exec(text)?.[0] ?? '', category);
    const pairs = pairWords(lineWords, [...nameWords, ...ageWords]);
    if (pairs.length === 0) return 0;

    const pairedWords = pairs.flatMap((pair) => [...pair.line.words, ...pair.name.words]);
    const unpairedLineWords = lineWords.filter((word) => !pairedWords.includes(word));
    const unpairedNameWords = nameWords.filter((word) => !pairedWords.includes(word));
    const conflicts = findConflicts({
      drink,
      pairs,
      unpairedLineWords,
      unpairedNameWords,
      knownTokens,
    });

    const editLength = pairs.reduce((sum, pair) => sum + countDifferingLetters(pair), 0);
    const pairedLength = sumLengths(pairedWords);
    const similarity = (pairedLength - editLength) / (pairedLength + sumLengths(conflicts));
    const hasOtherStrength = !line.includes(findStrength(text)?.text ?? '');
    // "West Coast IPA" is a style, even if one brewery's beer has that name.
    const lacksProducer = Boolean(drink.producer) && lineWords.every(({ term }) => term);
    if (conflicts.length > 0 || hasOtherStrength || lacksProducer)
      return similarity * CONFLICT_FACTOR;
    return (
      similarity * UNPAIRED_WORD_FACTOR ** (unpairedLineWords.length + unpairedNameWords.length)
    );
  }
}
