import { computeShare, sliceWindow, splitWhere } from '../arrays';
import { haveSameTypography } from '../geometry/typography';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import { getRowContext, isHeadingByWording, isOpenerByLayout } from './openers';
import { isNearerNext } from './rowPatterns';

export type OpenerRole = 'heading' | 'name';

interface Section {
  opener: OrderedRow;
  /** The rows up to the next opener. */
  followers: OrderedRow[];
}

const SECTION_WINDOW_RADIUS = 16;
/** The share of similar openers with several drinks under them that makes them all headings. */
const MIN_HEADING_SHARE = 0.34;
/** A drink has at most this many rows of one type size under its name: a producer and a region. */
const MAX_DETAIL_ROW_COUNT = 2;

/** Counts the rows that would be drinks if the opener were a heading. */
function countDrinks({ followers }: Section): number {
  const pricedCount = followers.filter(hasPrice).length;
  const names = followers.filter((row) => !row.isProse);
  const figureCount = names.filter((row) => row.hasVintageOrStrength).length;
  // OCR may have missed all but one of the prices.
  if (pricedCount > 0) return Math.max(pricedCount, figureCount - MAX_DETAIL_ROW_COUNT);
  const similarNames = names.filter((row) => names[0] && haveSameTypography(row, names[0]));
  const ownNameCount = similarNames.filter((row) => !row.isGeneric).length;
  if (figureCount > 0 && ownNameCount <= MAX_DETAIL_ROW_COUNT + figureCount) return figureCount;
  return similarNames.length > MAX_DETAIL_ROW_COUNT ? similarNames.length : ownNameCount;
}

function hasSeveralDrinks(section: Section): boolean {
  return countDrinks(section) > 1;
}

/** Returns the sections around `sections[index]` whose opener looks like `row`. */
function findPeers(row: OrderedRow, index: number, sections: Section[]): Section[] {
  return sliceWindow(sections, index, SECTION_WINDOW_RADIUS).filter((peer) =>
    haveSameTypography(row, peer.opener),
  );
}

/** Of two openers in succession, the name is the one that looks like more of the other openers. */
function headsNextOpener(opener: OrderedRow, index: number, sections: Section[]): boolean {
  const next = sections[index + 1]?.opener;
  if (!next) return true;
  // Two rows in the same type and at line spacing are one wrapped name.
  if (haveSameTypography(opener, next)) return isNearerNext(next);
  return findPeers(opener, index, sections).length <= findPeers(next, index, sections).length;
}

function isHeading(section: Section, index: number, sections: Section[]): boolean {
  const { opener, followers } = section;
  const [firstFollower] = followers;
  if (opener.hasVintageOrStrength) return false;
  if (!firstFollower) return opener.isGeneric || headsNextOpener(opener, index, sections);
  if (firstFollower.hasMarker || opener.isOffTopic) return true;
  if (opener.isGeneric && followers.filter(hasPrice).length > 1) return true;
  const peers = findPeers(opener, index, sections).filter((peer) => peer.followers.length > 0);
  return computeShare(peers, hasSeveralDrinks) >= MIN_HEADING_SHARE;
}

/**
 * Returns the role of each of `rows` that is an opener. A producer's name above one priced line
 * could be a heading or a drink's first line, so the openers that look alike decide together: they
 * are headings if enough of them have several drinks under them.
 */
export function assignRoles(rows: OrderedRow[]): (OpenerRole | undefined)[] {
  const contexts = rows.map(getRowContext);
  const titles = contexts.filter(isHeadingByWording).map(({ row }) => row);
  const openers = new Set([...titles, ...contexts.filter(isOpenerByLayout).map(({ row }) => row)]);
  const sections = splitWhere(rows, (_previous, row) => openers.has(row)).flatMap(
    ([opener, ...followers]) => (opener && openers.has(opener) ? [{ opener, followers }] : []),
  );
  const headings = new Set([...titles, ...sections.filter(isHeading).map(({ opener }) => opener)]);
  return rows.map((row) => {
    if (headings.has(row)) return 'heading';
    return openers.has(row) ? 'name' : undefined;
  });
}
