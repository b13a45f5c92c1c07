import { distance } from 'fastest-levenshtein';
import type { Frame, RecognizedLine } from '../../recognizedPage';
import { tokenizeText } from '../../text';
import { findMinimum } from '../arrays';
import { findVintage, isVolume } from '../figures';
import type { Fragment } from '../fragments/readFragments';
import { compareBoxes } from '../geometry/box';
import { joinDetail, type MenuEntry, type ParsedMenuPage } from '../menuEntry';
import { analyzeWording } from '../wording/analyzeWording';
import type { ShelfLabel } from './findShelfLabels';

interface Product {
  entry: MenuEntry;
  /** The sorted tokens of the entry's text, without vintage and volume. */
  tokens: string[];
  vintage?: string;
}

/** Text under this share of a label's tallest line is small print, unless it names a grape. */
const MIN_NAME_HEIGHT_SHARE = 0.45;
const MIN_MISREAD_TOKEN_LENGTH = 5;
/** A product's other bottles and its price tag are within this many labels in reading order. */
const LABEL_SEARCH_COUNT = 24;
/** In label sizes. A lower tag belongs to the next shelf. */
const MAX_TAG_DISTANCE = 3;
const AGE = /^\d\d$/;

function findPrice({ texts, figures }: ShelfLabel): string | undefined {
  const pricedFragments = [...texts, ...figures].filter((fragment) => fragment.price);
  // The price per liter is printed smaller than the price.
  return findMinimum(pricedFragments, (fragment) => -fragment.height)?.price;
}

function selectNameLines(texts: Fragment[]): Fragment[] {
  const minHeight = MIN_NAME_HEIGHT_SHARE * Math.max(...texts.map(({ height }) => height));
  return texts.filter(({ text, height }) => {
    const { isProse, hasGrape } = analyzeWording(text);
    return !isProse && (height >= minHeight || hasGrape);
  });
}

function isSameToken(first: string, second = ''): boolean {
  const mayBeMisread = first.length >= MIN_MISREAD_TOKEN_LENGTH;
  return first === second || (mayBeMisread && distance(first, second) <= 1);
}

/** A price tag often leaves out the vintage, but two different vintages are two products. */
function isSameProduct(first: Product, second: Product): boolean {
  if (first.vintage && second.vintage && first.vintage !== second.vintage) return false;
  return (
    first.tokens.length === second.tokens.length &&
    first.tokens.every((token, index) => isSameToken(token, second.tokens[index]))
  );
}

function mergeRepeats(entries: MenuEntry[]): MenuEntry[] {
  const products: Product[] = [];
  for (const entry of entries) {
    const vintage = findVintage(entry.text);
    const tokens = tokenizeText(entry.text).filter(
      (token) => token !== vintage && !isVolume(token),
    );
    const product = { entry, vintage, tokens: tokens.sort() };
    const original = products
      .slice(-LABEL_SEARCH_COUNT)
      .find((other) => isSameProduct(other, product));
    if (original) original.entry.price ??= entry.price;
    else products.push(product);
  }
  return products.map(({ entry }) => entry);
}

function isDirectlyBelow(tag: Frame, label: Frame): boolean {
  const maxTop = label.top + MAX_TAG_DISTANCE * Math.max(label.height, label.width);
  const sharesColumn = tag.left < label.left + label.width && label.left < tag.left + tag.width;
  return sharesColumn && tag.top > label.top && tag.top < maxTop;
}

/** Returns the price of the nearest tag under `frame`, for tags that have nothing but a price. */
function findPriceBelow(frame: Frame, priceTags: ShelfLabel[]): string | undefined {
  const tagsBelow = priceTags.filter((tag) => isDirectlyBelow(tag.frame, frame));
  const tag = findMinimum(tagsBelow, (candidate) => candidate.frame.top);
  return tag && findPrice(tag);
}

/** Writes one entry per product on a shelf, however many bottles and price tags show it. */
export function parseShelf(labels: ShelfLabel[]): ParsedMenuPage {
  const entries: MenuEntry[] = [];
  const omittedLines: RecognizedLine[] = [];
  for (const [index, label] of labels.entries()) {
    const nameLines = selectNameLines(label.texts);
    const smallPrint = label.texts.filter((line) => !nameLines.includes(line));
    omittedLines.push(...smallPrint.map(({ text, frame }) => ({ text, frame })));
    if (nameLines.length === 0) continue;
    const numbers = label.figures.filter(
      ({ text }) => text === findVintage(text) || AGE.test(text),
    );
    const priceTags = labels
      .slice(index, index + LABEL_SEARCH_COUNT)
      .filter(({ texts }) => texts.length === 0);
    entries.push({
      text: [...nameLines, ...numbers]
        .sort(compareBoxes)
        .map(({ text }) => text)
        .join(' '),
      detail: joinDetail(smallPrint.map(({ text }) => text)),
      price: findPrice(label) ?? findPriceBelow(label.frame, priceTags),
      frame: label.frame,
    });
  }
  return { entries: mergeRepeats(entries), omittedLines };
}
