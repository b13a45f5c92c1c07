import { isVintageToken } from '../dictionary/isVintageToken';
import { areTokensSimilar, foldConfusables } from '../matching/compareTokens';
import { tokenizeName } from '../matching/tokenizeName';
import { isFiller } from '../matching/vocabulary';
import { findVintage } from '../menu/figures';
import { splitPrice } from '../menu/price';
import { foldText, tokenizeText } from '../text';
import { LineScorer } from './LineScorer';
import { getNameKey } from './nameTokens';
import type { Candidate } from './protocol';

export const MIN_SUGGESTION_SCORE = 0.85;
/** A different name that scores this close to the best one is as likely to be meant. */
const MIN_SCORE_MARGIN = 0.015;
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’]s\b)?/gu;
const PLAIN_WORD = /^[a-z\d]+$/;

function splitWords(text: string): string[] {
  return text.normalize().toLowerCase().match(WORD) ?? [];
}

/** Catalogs often lack accents and apostrophes, so a word that has them in `line` keeps them. */
function copyDiacritics(name: string, line: string): string {
  const markedWords = splitWords(line).filter((word) => !PLAIN_WORD.test(word));
  return name.replace(WORD, (word) => {
    const markedWord = markedWords.find((other) => tokenizeName(other)[0] === word.toLowerCase());
    if (markedWord === undefined) return word;
    if (word === word.toLowerCase()) return markedWord;
    return markedWord.charAt(0).toUpperCase() + markedWord.slice(1);
  });
}

function correctsSpelling(name: string, line: string): boolean {
  const lineTokens = tokenizeName(line);
  const isMisread = (token: string): boolean =>
    lineTokens.some((other) => areTokensSimilar(foldConfusables(other), foldConfusables(token)));
  return tokenizeName(name).some(
    (token) => !lineTokens.includes(token) && (!isFiller(token) || isMisread(token)),
  );
}

function addsAccent(name: string, line: string): boolean {
  const lineWords = splitWords(line);
  return splitWords(name).some(
    (word) => !lineWords.includes(word) && lineWords.includes(foldText(word)),
  );
}

/** `tokenizeName` drops the unit of an age, which `tokenizeText` keeps. */
function hasAgeUnit(text: string): boolean {
  const figures = text.match(/\d+[ -]?[\p{L}.]+/gu) ?? [];
  return figures.some((figure) => tokenizeName(figure).join() !== tokenizeText(figure).join());
}

/** False if `name` differs from `line` only in case, punctuation, word order or company words. */
function isImprovement(name: string, line: string): boolean {
  const completesAge = hasAgeUnit(name) && !hasAgeUnit(line);
  return completesAge || correctsSpelling(name, line) || addsAccent(name, line);
}

/** Returns the vintages and the price in `line` that replacing it with `name` would lose. */
function listMissingFigures(name: string, line: string): string[] {
  const { text, price } = splitPrice(line);
  const years = tokenizeText(text).filter((token) => isVintageToken(token, 'wine'));
  return [...new Set([...years, findVintage(text), price])]
    .filter((figure) => figure !== undefined)
    .filter((figure) => !name.includes(figure));
}

/** Returns the text to offer in place of `line`, if `candidates` name its drink beyond doubt. */
export function chooseSuggestion(line: string, candidates: Candidate[]): string | undefined {
  const scorer = new LineScorer(line);
  const [best, ...others] = candidates
    .filter(({ score }) => score >= MIN_SUGGESTION_SCORE)
    .map(({ score, metadata }) => ({ score, name: scorer.findBestForm(metadata).text }));
  if (!best) return undefined;
  const isAmbiguous = others.some(
    ({ score, name }) =>
      best.score - score < MIN_SCORE_MARGIN && getNameKey(name) !== getNameKey(best.name),
  );
  const name = copyDiacritics(best.name, line);
  if (isAmbiguous || !isImprovement(name, line)) return undefined;
  return [name, ...listMissingFigures(name, line)].join(' ');
}
