import { computeMedian, computeShare, holdsForMost, sliceWindow, splitWhere } from '../arrays';
import { haveSameTypography } from '../geometry/typography';
import { hasPrice } from '../price';
import { endsInConnective } from '../wording/analyzeWording';
import { MAX_BLOCK_ROW_COUNT, type LabelledRow } from './block';
import { countDrinksByFigures, findNearbyRows, isBroadTerm, MIN_PITCH_RATIO } from './rowPatterns';

/** Several rows with space around them, and with the figures of one drink. */
type Paragraph = LabelledRow[];

/** The share of nearby rows that must be in paragraphs. */
const MIN_PARAGRAPH_SHARE = 0.6;
/** Lower than `MIN_PITCH_RATIO`, because many paragraphs must agree. */
const MIN_OUTER_PITCH_RATIO = 1.1;
const MIN_PARAGRAPH_COUNT = 3;
const MAX_EXTRA_ROW_COUNT = 2;
const PARAGRAPH_WINDOW_RADIUS = 6;

function measureInnerPitch(rows: LabelledRow[]): number {
  return Math.max(...rows.slice(1).map((row) => row.pitchAbove));
}

/** True if `rows` are a name and further rows, with the figures of one drink. */
function isOneDrink(rows: LabelledRow[]): boolean {
  return rows.length > 1 && !rows[0]?.isProse && countDrinksByFigures(rows) === 1;
}

/** Returns the rows from `startIndex` up to the next one with about as much space above it. */
function readSpacedRun(rows: LabelledRow[], startIndex: number): LabelledRow[] {
  const outerPitch = rows[startIndex]?.pitchAbove ?? 0;
  const [run = []] = splitWhere(
    rows.slice(startIndex, startIndex + MAX_BLOCK_ROW_COUNT),
    (_previous, row) => MIN_OUTER_PITCH_RATIO * row.pitchAbove >= outerPitch,
  );
  return run;
}

/**
 * Returns the paragraphs that the space above them shows, without regard to the rest of the page.
 */
function sampleParagraphs(rows: LabelledRow[]): Paragraph[] {
  const samples: Paragraph[] = [];
  let index = 0;
  while (index < rows.length) {
    const run = readSpacedRun(rows, index);
    const isSample = isOneDrink(run);
    if (isSample) samples.push(run);
    index += isSample ? run.length : 1;
  }
  return samples;
}

/** Learns the usual line spacing and length of a paragraph, then splits at every wider space. */
function findParagraphs(rows: LabelledRow[]): Paragraph[] {
  const samples = sampleParagraphs(rows);
  if (samples.length < MIN_PARAGRAPH_COUNT) return [];
  const innerPitch = computeMedian(samples.map(measureInnerPitch)) ?? 0;
  const outerPitch = computeMedian(samples.map(([first]) => first?.pitchAbove ?? 0)) ?? 0;
  const maxPitch = Math.min(MIN_PITCH_RATIO * innerPitch, (innerPitch + outerPitch) / 2);
  const maxRowCount =
    MAX_EXTRA_ROW_COUNT + (computeMedian(samples.map(({ length }) => length)) ?? 0);
  return splitWhere(
    rows,
    (previous, row) =>
      row.pitchAbove > maxPitch && (previous.isProse || !endsInConnective(previous.text)),
  ).filter((run) => run.length <= maxRowCount && isOneDrink(run));
}

/**
 * True if most of `rows` are in paragraphs. False for rows with bin numbers or bullets, which show
 * where a drink starts more reliably than space does.
 */
function isSetInParagraphs(rows: LabelledRow[], paragraphRows: Set<LabelledRow>): boolean {
  return (
    computeShare(rows, (row) => paragraphRows.has(row)) >= MIN_PARAGRAPH_SHARE &&
    rows.filter((row) => row.hasMarker).length <= 1
  );
}

/** Removes leading heading rows from `paragraph`, unless most `peers` start with a similar row. */
function skipHeading(paragraph: Paragraph, peers: Paragraph[]): Paragraph {
  const [row, ...otherRows] = paragraph;
  if (row?.label !== 'heading') return paragraph;
  // A priced heading makes the rows a section with one price, not a drink.
  if (hasPrice(row)) return [];
  if (isBroadTerm(row) && otherRows[0]?.isGeneric) return otherRows;
  const startsAlike = ([first = row, ...rest]: Paragraph): boolean =>
    haveSameTypography(first, row) && (!row.isGeneric || rest.length >= otherRows.length);
  return holdsForMost(peers, startsAlike) ? paragraph : skipHeading(otherRows, peers);
}

/** Where a section consists of paragraphs, each is one drink, whatever the type and the words. */
export function relabelParagraphs(rows: LabelledRow[]): LabelledRow[] {
  const paragraphs = findParagraphs(rows).map((paragraph, index, all) =>
    skipHeading(paragraph, sliceWindow(all, index, PARAGRAPH_WINDOW_RADIUS)),
  );
  const firstRows = new Set(paragraphs.map(([first]) => first));
  const paragraphRows = new Set(paragraphs.flat());
  return rows.map((row, index) => {
    if (!paragraphRows.has(row)) return row;
    if (!isSetInParagraphs(findNearbyRows(rows, index), paragraphRows)) return row;
    return { ...row, label: firstRows.has(row) ? 'start' : 'continuation' };
  });
}
