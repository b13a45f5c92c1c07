import { splitWhere } from '../arrays';
import { areAligned, overlapsHorizontally } from '../geometry/box';
import { haveSameTypography, isLarger } from '../geometry/typography';
import { hasPrice } from '../price';
import type { LabelledRow, RowLabel } from './block';
import { countDrinksByFigures } from './rowPatterns';

interface IndentedSection {
  heading: LabelledRow;
  /** A smaller row between the heading and the drinks, such as a producer's town. */
  subtitle?: LabelledRow;
  firstDrink: LabelledRow;
  drinkCount: number;
}

/**
 * One indented row may be a drink's second line, so this many sections must have several drinks.
 */
const MIN_LIST_COUNT = 2;
/** In line heights. */
const MIN_INDENT = 0.8;
const MAX_EDGE_OFFSET = 0.3;
/** Bounds the rows that are read under each heading. */
const MAX_SAMPLE_ROW_COUNT = 8;

function couldBeHeading(row: LabelledRow): boolean {
  return !(hasPrice(row) || row.hasVintageOrStrength || row.hasMarker || row.isProse);
}

function isIndentedUnder(heading: LabelledRow, row: LabelledRow): boolean {
  const isSameColumn = Number.isFinite(row.pitchAbove) && overlapsHorizontally(heading, row);
  return isSameColumn && row.left - heading.left >= MIN_INDENT * row.height;
}

/** The rows of an indented list share a left edge, unlike centered rows. */
function isInSameList(row: LabelledRow, firstDrink: LabelledRow): boolean {
  const sharesLeftEdge = Math.abs(row.left - firstDrink.left) <= MAX_EDGE_OFFSET * row.height;
  return sharesLeftEdge && !row.isProse && haveSameTypography(row, firstDrink);
}

function isSubtitle(row: LabelledRow, previous: LabelledRow): boolean {
  const followsName = couldBeHeading(previous) && !previous.isGeneric;
  return followsName && !row.isSectionTitle && isLarger(previous, row) && areAligned(previous, row);
}

/** Returns the section that `row` opens, if indented drinks follow it. */
function readSection(
  row: LabelledRow,
  index: number,
  rows: LabelledRow[],
): IndentedSection | undefined {
  const [previous, firstDrink] = [rows[index - 1], rows[index + 1]];
  if (!firstDrink || !couldBeHeading(row) || !isIndentedUnder(row, firstDrink)) return undefined;
  const [indentedRows = []] = splitWhere(
    rows.slice(index + 1, index + 1 + MAX_SAMPLE_ROW_COUNT),
    (_previous, other) => !isIndentedUnder(row, other),
  );
  const names = indentedRows.filter((other) => isInSameList(other, firstDrink));
  const drinkCount = countDrinksByFigures(names);
  if (drinkCount === 0 || firstDrink.isProse) return undefined;
  return previous && isSubtitle(row, previous)
    ? { heading: previous, subtitle: row, firstDrink, drinkCount }
    : { heading: row, firstDrink, drinkCount };
}

/**
 * On a page that indents its lists of drinks, each row with drinks indented under it is a heading.
 */
export function relabelIndentedSections(rows: LabelledRow[]): LabelledRow[] {
  const sections = rows.map(readSection).filter((section) => section !== undefined);
  // A generic heading is recognized by its words, and says nothing about how producers are set.
  const namedSections = sections.filter(({ heading }) => !heading.isGeneric);
  if (namedSections.filter(({ drinkCount }) => drinkCount > 1).length < MIN_LIST_COUNT) return rows;
  const labels = new Map<LabelledRow, RowLabel>();
  for (const { heading, subtitle, firstDrink } of namedSections) {
    labels.set(heading, 'heading').set(firstDrink, 'start');
    if (subtitle) labels.set(subtitle, 'continuation');
  }
  return rows.map((row) => ({ ...row, label: labels.get(row) ?? row.label }));
}
