import { computeShare } from '../arrays';
import { findStrength, findVintage } from '../figures';
import type { Fragment } from '../fragments/readFragments';
import { analyzeWording, type Wording } from '../wording/analyzeWording';
import { startsInLowercase } from '../wording/prose';

interface DescribedText extends Wording {
  text: string;
  /** The tasting note that followed the name on the same line. */
  description?: string;
}

export interface Cell extends Fragment, DescribedText {
  /** States one fact after a label, or a blend: "Hops: Citra", "80% Merlot". */
  isField: boolean;
  hasStrength: boolean;
  /** Has a vintage or a strength, which a drink states once. */
  hasVintageOrStrength: boolean;
}

const MAX_LOWERCASE_SHARE = 0.7;
const MIN_RUN_IN_COUNT = 3;
/** A name and a description, separated by a dash: "Kestrel Malbec – dark and plummy". */
const NAME_BEFORE_DASH = /^(.*?) [-–—|] (.*)/;
/** A capitalized name that starts its own description: "Kestrel Malbec is dark and plummy". */
const RUN_IN_NAME = /^(\p{Lu}[^\s.,:]*(?: [\p{Lu}\d(&][^\s.,:]*(?:[.,]\d\S*)?){0,7})[.,:]? (.*)/u;
const FIELD_LABEL = /^\p{L}{3,}(?: \p{L}+)?(?=: \p{L})/u;
const BLEND_SHARE = /^(?:[2-9]\d|100) ?% ?\p{L}/u;
const WORD = /\p{L}{3}/u;

/** Splits `line` by the two groups of `pattern`, if they read as a name and a description. */
function splitDescription(
  line: string,
  pattern: RegExp,
  isPageCased: boolean,
): DescribedText | undefined {
  const [, text = '', description = ''] = pattern.exec(line) ?? [];
  if (!WORD.test(text) || (isPageCased && startsInLowercase(text))) return undefined;
  const wording = analyzeWording(text, isPageCased);
  const isDescribed = !wording.isProse && analyzeWording(description, isPageCased).isProse;
  return isDescribed ? { ...wording, text, description } : undefined;
}

/**
 * Splits each line that matches `RUN_IN_NAME`. Ordinary sentences match too, so this applies only
 * if the matches are at least as many as the names on lines of their own.
 */
function splitRunInNames<T extends DescribedText>(lines: T[]): T[] {
  const isName = ({ isProse, isGeneric, text }: DescribedText): boolean =>
    !isProse && !isGeneric && !startsInLowercase(text);
  const splits = lines.map(({ isProse, text }) =>
    isProse ? splitDescription(text, RUN_IN_NAME, true) : undefined,
  );
  const runInCount = splits.filter((split) => split?.text.includes(' ')).length;
  if (runInCount < Math.max(MIN_RUN_IN_COUNT, lines.filter(isName).length)) return lines;
  return lines.map((line, index) => ({ ...line, ...splits[index] }));
}

/**
 * Returns whether each of `texts` is a field. A label before a colon marks a field if it is generic
 * or recurs down the page; otherwise it may be a producer: "Harbor: Export".
 */
function findFields(texts: string[]): boolean[] {
  const labels = texts.map((text) => FIELD_LABEL.exec(text)?.[0]);
  const lastIndexes = new Map(labels.map((label, index) => [label, index]));
  const isFieldLabel = (label: string | undefined, index: number): boolean => {
    if (!label) return false;
    const { hasTerm, isGeneric } = analyzeWording(label);
    const recurs = labels[index + 1] !== label && lastIndexes.get(label) !== index;
    return !hasTerm && (isGeneric || recurs);
  };
  const fieldLabels = new Set(labels.filter(isFieldLabel));
  return texts.map((text, index) => fieldLabels.has(labels[index]) || BLEND_SHARE.test(text));
}

/** Adds to each fragment what its words say. */
export function describeCells(fragments: Fragment[]): Cell[] {
  const lowercaseShare = computeShare(fragments, ({ text }) => text === text.toLowerCase());
  const isPageCased = lowercaseShare < MAX_LOWERCASE_SHARE;
  const lines = fragments.map((fragment) => ({
    ...fragment,
    ...(splitDescription(fragment.text, NAME_BEFORE_DASH, isPageCased) ??
      analyzeWording(fragment.text, isPageCased)),
  }));
  const fields = findFields(lines.map(({ text }) => text));
  return splitRunInNames(lines).map((line, index) => {
    const hasStrength = Boolean(line.strength ?? findStrength(line.text));
    const hasVintageOrStrength = hasStrength || Boolean(line.vintage ?? findVintage(line.text));
    return { ...line, isField: fields[index] === true, hasStrength, hasVintageOrStrength };
  });
}
