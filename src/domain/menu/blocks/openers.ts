/** An opener is a row that leads the rows below it, as their heading or as their drink's name. */
import { computeMedian, holdsForMost } from '../arrays';
import { areAligned } from '../geometry/box';
import { haveSameTypography, isLarger, isMoreProminent } from '../geometry/typography';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import {
  findNearbyRows,
  isBroadTerm,
  isNearerNext,
  isNearerPrevious,
  isWiderPitch,
  namesWine,
  recursEveryFewRows,
} from './rowPatterns';

interface RowContext {
  row: OrderedRow;
  /** Absent at the top of a column. */
  previous?: OrderedRow;
  /** Absent at the bottom of a column. */
  next?: OrderedRow;
  afterNext?: OrderedRow;
  nearbyRows: OrderedRow[];
}

export function getRowContext(row: OrderedRow, index: number, rows: OrderedRow[]): RowContext {
  return {
    row,
    previous: Number.isFinite(row.pitchAbove) ? rows[index - 1] : undefined,
    next: Number.isFinite(row.pitchBelow) ? rows[index + 1] : undefined,
    afterNext: rows[index + 2],
    nearbyRows: findNearbyRows(rows, index),
  };
}

function isUnpricedName(row: OrderedRow | undefined): boolean {
  return row !== undefined && !hasPrice(row) && !row.isProse && !row.isGeneric;
}

/** True for a title with one price for the drinks under it: "Cans $4". */
function headsUnpricedDrinks({ row, next, afterNext }: RowContext): boolean {
  if (!isUnpricedName(next) || !isUnpricedName(afterNext)) return false;
  const headsBrands = row.isGeneric && [next, afterNext].every((other) => other?.hasBrand);
  return row.isSectionTitle || headsBrands;
}

/** True for a broad term above a specific one, which is the drink: "Red" above "Merlot". */
function headsNarrowerTerm({ row, next }: RowContext): boolean {
  return isBroadTerm(row) && next?.isGeneric === true && next.hasDrinkTerm;
}

/** True if the row's words make it a heading: "On Tap", "Cans $4", "Rioja" above priced names. */
export function isHeadingByWording(context: RowContext): boolean {
  const { row, next, afterNext } = context;
  if (row.hasMarker || row.isProse || row.hasVintageOrStrength || row.isField) return false;
  if (hasPrice(row)) return headsUnpricedDrinks(context);
  if (row.isSectionTitle) return true;
  if (row.text.endsWith(':')) return hasPrice(next) || next?.isProse === true;
  if (headsNarrowerTerm(context)) return true;
  return (row.isGeneric || row.isOffTopic) && hasPrice(next) && hasPrice(afterNext);
}

/** True if the row is set and spaced like the priced rows around it: OCR missed its price. */
function resemblesPricedRows({ previous, row, nearbyRows }: RowContext): boolean {
  const pricedRows = nearbyRows.filter((other) => hasPrice(other) && !other.isProse);
  const usualPitch = computeMedian(pricedRows.map((other) => other.pitchAbove)) ?? 0;
  const isSpacedAlike = previous
    ? !isWiderPitch(row.pitchAbove, usualPitch)
    : row.hasTerm && !isWiderPitch(row.pitchBelow, usualPitch);
  const isSimilar = (other: OrderedRow): boolean =>
    haveSameTypography(row, other) && areAligned(row, other) && (other.isGeneric || !row.isGeneric);
  return isSpacedAlike && holdsForMost(pricedRows, isSimilar);
}

/** True if the row's type ranks it above the next. Capitals need more evidence: "PBR" is a name. */
function outranksNext({ row, next, nearbyRows }: RowContext): boolean {
  if (!next || (namesWine(row) && namesWine(next))) return false;
  if (isLarger(row, next)) return true;
  if (!isMoreProminent(row, next)) return false;
  const areBothBareNames = !row.isGeneric && isUnpricedName(next) && !next.hasVintageOrStrength;
  return !areBothBareNames || recursEveryFewRows(nearbyRows, (other) => other.isUppercase);
}

/** True if priced rows follow, and the space above the row is wider than theirs. */
function interruptsPricedList({ previous, row, next, afterNext }: RowContext): boolean {
  if (!next || !hasPrice(next)) return false;
  const pricedNeighbors = [previous, afterNext].filter(hasPrice);
  return (
    !isNearerPrevious(row) &&
    pricedNeighbors.some((other) => other && isWiderPitch(row.pitchAbove, other.pitchAbove))
  );
}

/** True if the row's type or spacing makes it an opener, whatever its words. */
export function isOpenerByLayout(context: RowContext): boolean {
  const { previous, row, next } = context;
  if (!next || hasPrice(row) || row.hasMarker || row.isProse) return false;
  if (row.hasVintageOrStrength && next.hasVintageOrStrength && !isLarger(row, next)) return false;
  if (resemblesPricedRows(context)) return false;

  // The space under a heading is wide whatever follows, so there the rows below must decide.
  const leadsNext = hasPrice(next) || outranksNext(context);
  if (!previous || previous.isSectionTitle) return leadsNext;
  if (interruptsPricedList(context)) return true;
  if (isMoreProminent(previous, row)) return leadsNext && isNearerNext(row);
  if (isNearerNext(row)) return true;
  return outranksNext(context) && !isNearerPrevious(row);
}
