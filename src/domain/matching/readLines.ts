import { CATEGORIES } from '../drink';
import { findStrength } from '../menu/figures';
import { DETAIL_SEPARATOR } from '../menu/menuEntry';
import { splitPrice } from '../menu/price';
import { truncateText } from '../text';
import { removeFigures } from './removeFigures';
import { splitJoinedWords } from './splitJoinedWords';
import { isProper, readWords } from './words';

/** A reviewed line of a scan. */
export interface MenuLine {
  text: string;
  /** Continuation text, then headings, joined by " · ". */
  detail?: string;
  price?: string;
}

/** A `MenuLine`, split into the parts that matching uses. */
export interface ListedDrink {
  /** The line without its price, strength, serving size, serving note and description. */
  text: string;
  price?: string;
  hasStrength: boolean;
  /**
   * The parts of the detail that belong to this line alone: a producer, an origin, a description.
   */
  continuations: string[];
  /** The parts of the detail that an adjacent line shares. */
  headings: string[];
}

/** Punctuation between the parts of a line. A hyphen or a slash counts only beside a space. */
export const PHRASE_SEPARATOR = /[,;:|•·©®~()[\]–—]| [-/]|[-/] | [.*] /;

/** Two or more lowercase words that end a capitalized line: "Kestrel Malbec, rich and plummy". */
const INLINE_DESCRIPTION = /^(.*\p{Lu}\P{Lu}*?)(?:[,:]| [-–—|]) (\p{Ll}+,? \p{Ll}\P{Lu}*)$/u;
const MIN_PROSE_WORD_COUNT = 2;
/** Starts a note on how a drink is served. With capitals, the same words may be part of a name. */
const SERVING_NOTE =
  / \(?(?:served|neat|on the rocks|over ice|straight up|(?:short|tall|small|large|per|by the) glass|with (?:ice|soda|tonic))\b/;
/** A two-digit year after an apostrophe that opens no quotation: "’19". */
const SHORT_VINTAGE = /(?<=^|\s)['‘’](\d\d)(?=$|[\s,])(?!.*['’](?:$|[\s,]))/;
/** A vintage with a German suffix or an alternative year: "2019er", "2019/20". */
const VINTAGE_SUFFIX = /(\b(?:19|20)\d\d|['‘’]\d\d)(?:er|\/\d\d)\b/i;
/** Bounds the work per line; no drink needs more to be identified. */
const MAX_TEXT_LENGTH = 400;

function normalizeVintage(text: string, currentYear: number): string {
  return text.replace(VINTAGE_SUFFIX, '$1').replace(SHORT_VINTAGE, (_, digits: string) => {
    const age = (currentYear - Number(digits)) % 100;
    return String(currentYear - age);
  });
}

/**
 * Splits off a lowercase ending of unknown words, such as "rich and plummy". Dictionary words such
 * as "pinot noir" stay in the name.
 */
function splitInlineDescription(text: string): { name: string; description?: string } {
  const [, name = text, description = ''] = INLINE_DESCRIPTION.exec(text) ?? [];
  const isProse = CATEGORIES.every(
    (category) => readWords(description, category).filter(isProper).length >= MIN_PROSE_WORD_COUNT,
  );
  return isProse ? { name, description } : { name: text };
}

function splitServingNote(text: string): { name: string; servingNote?: string } {
  const index = text.search(SERVING_NOTE);
  return index === -1
    ? { name: text }
    : { name: text.slice(0, index), servingNote: text.slice(index) };
}

/** Separates the name in each of `lines` from its figures, continuations and headings. */
export function readLines(lines: readonly MenuLine[], currentYear: number): ListedDrink[] {
  const details = lines.map(({ detail }) => (detail ? detail.split(DETAIL_SEPARATOR) : []));
  return lines.map((line, index) => {
    const { text, price } = splitPrice(truncateText(line.text, MAX_TEXT_LENGTH));
    const normalizedText = normalizeVintage(splitJoinedWords(text), currentYear);
    const { name: describedName, servingNote } = splitServingNote(normalizedText);
    const { name, description } = splitInlineDescription(describedName);
    const listedDrink: ListedDrink = {
      text: removeFigures(name),
      price: price ?? line.price,
      hasStrength: findStrength(`${text} ${line.detail ?? ''}`) !== undefined,
      continuations: [description, servingNote].filter((part) => part !== undefined),
      headings: [],
    };
    for (const part of details[index] ?? []) {
      const isShared = details[index - 1]?.includes(part) || details[index + 1]?.includes(part);
      const parts = isShared ? listedDrink.headings : listedDrink.continuations;
      parts.push(removeFigures(truncateText(part, MAX_TEXT_LENGTH)));
    }
    return listedDrink;
  });
}
