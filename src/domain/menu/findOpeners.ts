import { computeMedian, computeShare, holdsForMost, sliceWindow, splitWhere } from './arrays';
import { areAligned } from './box';
import type { OrderedRow } from './orderRows';
import { findNearbyRows, isWiderPitch, startsColumn } from './spacing';
import { haveSameTypography, isLarger, isMoreProminent } from './typography';

/** An opener is an unpriced row that stands out from the rows below it, as their heading or name. */
export type OpenerRole = 'heading' | 'name';

interface Section {
  opener: OrderedRow;
  /** The rows up to the next opener. */
  followers: OrderedRow[];
}

const SECTION_WINDOW_RADIUS = 8;
/** The share of look-alike openers with several drinks under them that makes them all headings. */
const MIN_HEADING_SHARE = 0.34;
/** A drink has at most this many rows of one style under its name: a producer and a region. */
const MAX_DETAIL_ROW_COUNT = 2;

/** True if `row` is set and spaced like the priced rows around it: OCR missed its price. */
function resemblesPricedRows(row: OrderedRow, pricedRows: OrderedRow[]): boolean {
  const usualPitch = computeMedian(pricedRows.map((other) => other.pitchAbove)) ?? 0;
  const isSpacedAlike = startsColumn(row) ? row.hasTerm : !isWiderPitch(row.pitchAbove, usualPitch);
  return (
    isSpacedAlike &&
    holdsForMost(
      pricedRows,
      (other) =>
        haveSameTypography(row, other) &&
        areAligned(row, other) &&
        (other.isGeneric || !row.isGeneric),
    )
  );
}

/** Capitals alone are no evidence at the top of a column: a plain list may start with "PBR". */
function standsOutFromNext(row: OrderedRow, next: OrderedRow, afterNext?: OrderedRow): boolean {
  return (
    next.price !== undefined ||
    isLarger(row, next) ||
    (row.isGeneric && isMoreProminent(row, next)) ||
    (afterNext !== undefined &&
      haveSameTypography(row, afterNext) &&
      isWiderPitch(next.pitchBelow, row.pitchBelow))
  );
}

function standsOutBetween(
  previous: OrderedRow,
  row: OrderedRow,
  next: OrderedRow,
  afterNext?: OrderedRow,
): boolean {
  if (isLarger(row, next) && isLarger(row, previous)) return true;
  // The space under a heading is wide whatever follows, so the next rows must confirm the pattern.
  if (isMoreProminent(previous, row)) {
    return isWiderPitch(row.pitchAbove, row.pitchBelow) && standsOutFromNext(row, next, afterNext);
  }
  if (isWiderPitch(row.pitchAbove, row.pitchBelow)) return true;
  const isPromoted =
    isLarger(row, next) ||
    (isMoreProminent(row, next) &&
      (row.isGeneric ||
        next.isGeneric ||
        next.isProse ||
        next.isDated ||
        next.price !== undefined));
  return isPromoted && !isWiderPitch(row.pitchBelow, row.pitchAbove);
}

function isOpener(row: OrderedRow, index: number, rows: OrderedRow[]): boolean {
  const [previous, next, afterNext] = [rows[index - 1], rows[index + 1], rows[index + 2]];
  if (row.price || row.hasMarker || row.isProse || !next) return false;
  if (row.isDated && next.isDated && !isLarger(row, next)) return false;
  if (row.pitchBelow === Infinity) return false;
  if (resemblesPricedRows(row, findPricedNames(rows, index))) return false;
  return previous && !startsColumn(row) && !previous.isSectionTitle
    ? standsOutBetween(previous, row, next, afterNext)
    : standsOutFromNext(row, next, afterNext);
}

function findPricedNames(rows: OrderedRow[], index: number): OrderedRow[] {
  return findNearbyRows(rows, index).filter((row) => row.price && !row.isProse);
}

/** True if the words of `row` make it a heading: "On Tap", or "Bordeaux" above priced names. */
function isTitle(row: OrderedRow, index: number, rows: OrderedRow[]): boolean {
  if (row.hasMarker || row.isProse || row.isDated) return false;
  const [previous, next, afterNext] = [rows[index - 1], rows[index + 1], rows[index + 2]];
  if (row.price)
    return (
      row.isSectionTitle &&
      [next, afterNext].every(
        (other) => other && !other.price && !other.isProse && !other.isGeneric,
      )
    );
  const continuesPrevious =
    previous &&
    !previous.isSectionTitle &&
    isWiderPitch(row.pitchBelow, row.pitchAbove) &&
    !isMoreProminent(row, previous);
  if (continuesPrevious) return false;
  if (row.isSectionTitle || row.text.endsWith(':')) return true;
  const isSmallPrint =
    previous &&
    !startsColumn(row) &&
    isLarger(previous, row) &&
    !isWiderPitch(row.pitchAbove, row.pitchBelow) &&
    !previous.isGeneric;
  return row.isGeneric && !isSmallPrint && Boolean(next?.price && afterNext?.price);
}

/** Counts the rows that would be drinks if the opener were a heading. */
function countDrinks({ followers }: Section): number {
  const pricedCount = followers.filter((row) => row.price).length;
  if (pricedCount > 0) return pricedCount;
  const names = followers.filter((row) => !row.isProse);
  const datedCount = names.filter((row) => row.isDated).length;
  const lookAlikes = names.filter((row) => names[0] && haveSameTypography(row, names[0]));
  if (lookAlikes.length > MAX_DETAIL_ROW_COUNT && datedCount !== 1) return lookAlikes.length;
  return datedCount > 0 ? datedCount : lookAlikes.filter((row) => !row.isGeneric).length;
}

function isHeading(section: Section, index: number, sections: Section[]): boolean {
  const { opener, followers } = section;
  const [firstFollower] = followers;
  if (opener.isDated) return false;
  if (!firstFollower) {
    const nextOpener = sections[index + 1]?.opener;
    return opener.isGeneric || !nextOpener || isMoreProminent(opener, nextOpener);
  }
  if (firstFollower.hasMarker) return true;
  if (firstFollower.isProse && firstFollower.price && !followers[1]?.price) return false;
  if (opener.isGeneric && countDrinks(section) > 1) return true;
  const peers = sliceWindow(sections, index, SECTION_WINDOW_RADIUS).filter(
    (peer) => peer.followers.length > 0 && haveSameTypography(opener, peer.opener),
  );
  return computeShare(peers, (peer) => countDrinks(peer) > 1) >= MIN_HEADING_SHARE;
}

/**
 * Returns the role of each row that is an opener. "Drappier" above one priced line could be a
 * heading or a drink's first line, so the openers that look alike decide together: they are
 * headings if enough of them have several drinks under them.
 */
export function findOpeners(rows: OrderedRow[]): (OpenerRole | undefined)[] {
  const titles = new Set(rows.filter(isTitle));
  const openers = new Set([...titles, ...rows.filter(isOpener)]);
  const sections = splitWhere(rows, (_previous, row) => openers.has(row)).flatMap(
    ([opener, ...followers]) => (opener && openers.has(opener) ? [{ opener, followers }] : []),
  );
  const headings = new Set([...titles, ...sections.filter(isHeading).map(({ opener }) => opener)]);
  return rows.map((row) => {
    if (headings.has(row)) return 'heading';
    return openers.has(row) ? 'name' : undefined;
  });
}
