import { findStrength, isVolume } from '../menu/figures';
import { splitPrice } from '../menu/price';
import { truncateText } from '../text';

/** A reviewed line of a scan. */
export interface MenuLine {
  text: string;
  /** Continuation text, then headings, joined by " · ". */
  detail?: string;
  price?: string;
}

/** A menu line, taken apart. */
export interface ListedDrink {
  /** The line without its price, strength and serving size. */
  text: string;
  price?: string;
  hasStrength: boolean;
  /** The parts of the detail that belong to this line alone: a producer, an origin, a description. */
  continuations: string[];
  /** The parts of the detail that an adjacent line shares. */
  headings: string[];
}

const DETAIL_SEPARATOR = ' · ';
/** Bounds the work per line; no drink needs more to be identified. */
const MAX_TEXT_LENGTH = 400;

function removeStrengths(text: string): string {
  const strength = findStrength(text);
  if (!strength) return text;
  const rest = text.slice(strength.index + strength.text.length);
  return `${text.slice(0, strength.index)}, ${removeStrengths(rest)}`;
}

/** Replaces each strength and volume with a comma, since it separates the text around it. */
function removeFigures(text: string): string {
  if (!/\d/.test(text)) return text;
  return removeStrengths(text).replace(/\d[\d.,]* ?[a-z]{1,3}\b/gi, (figure) =>
    isVolume(figure.replace(' ', '')) ? ',' : figure,
  );
}

export function readLines(lines: readonly MenuLine[]): ListedDrink[] {
  const details = lines.map(({ detail }) => (detail ? detail.split(DETAIL_SEPARATOR) : []));
  return lines.map((line, index) => {
    const { text, price } = splitPrice(truncateText(line.text, MAX_TEXT_LENGTH));
    const listedDrink: ListedDrink = {
      text: removeFigures(text),
      price: price ?? line.price,
      hasStrength: findStrength(`${text} ${line.detail ?? ''}`) !== undefined,
      continuations: [],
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
