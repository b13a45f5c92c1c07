/**
 * Deleting an extra line costs less than missing a drink, so doubtful rows start their own block.
 */
import { computeShare, holdsForMost, sliceWindow, splitWhere } from '../arrays';
import { areAligned } from '../geometry/box';
import { haveSameTypography, isMuchLarger } from '../geometry/typography';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import { endsInConnective } from '../wording/analyzeWording';
import type { Block } from './block';
import { wrapsCells } from './rowPatterns';

const PEER_WINDOW_RADIUS = 8;
/** As a share of the longest name's width. A shorter line had room for more words. */
const MIN_WRAPPED_WIDTH = 0.75;
const MIN_PEER_COUNT = 3;
const MIN_USUAL_STRUCTURE_SHARE = 0.6;
const MAX_TWO_NAME_SHARE = 0.4;
/** A name takes at most two rows: the producer's and the drink's. */
const MAX_NAME_ROW_COUNT = 2;
/** Text that starts in lowercase or ends in a period. */
const SENTENCE_PART = /^\p{Ll}|\.$/u;

function couldBeName(row: OrderedRow): boolean {
  const isTitle = row.isSectionTitle || row.isOffTopic;
  return !(isTitle || row.isGeneric || row.isProse || row.isField || row.isNotice);
}

function isSetLikeNames(row: OrderedRow, blocks: Block[]): boolean {
  const names = blocks.flatMap(({ rows }) => rows.find(couldBeName) ?? []);
  return (
    names.some((name) => areAligned(row, name)) &&
    holdsForMost(names, (name) => haveSameTypography(row, name))
  );
}

/** True for a single row without a price, vintage or strength. */
function isBareName(block: Block): boolean {
  return block.rows.length === 1 && !hasPrice(block) && !block.rows[0].hasVintageOrStrength;
}

/**
 * A heading in the type of the names in `peers` is a drink if it has a grape or style, or if most
 * of `peers` are bare names.
 */
function isMistakenHeading({ rows: [row] }: Block, peers: Block[]): boolean {
  if (!couldBeName(row) || !isSetLikeNames(row, peers)) return false;
  const hasGrapeOrStyle = row.hasGrape || (row.hasStyle && row.hasDrinkTerm);
  return hasGrapeOrStyle || holdsForMost(peers, isBareName);
}

function fillsColumn(row: OrderedRow, peers: Block[]): boolean {
  const maxWidth = Math.max(...peers.map(({ rows: [name] }) => name.right - name.left));
  return row.right - row.left >= MIN_WRAPPED_WIDTH * maxWidth;
}

/** Returns the rows that could be a name, and are set like the first of them. */
function findNameRows({ rows }: Block): OrderedRow[] {
  return rows.filter(couldBeName).filter((row, _, [first = row]) => haveSameTypography(first, row));
}

/** True if `row` is a second name with the same kind of fact, where `peers` have one name. */
function repeatsName(row: OrderedRow, block: Block, peers: Block[]): boolean {
  const [name, ...laterNames] = findNameRows(block);
  if (!name || !laterNames.includes(row)) return false;
  const repeatsTerm = name.hasDrinkTerm && row.hasDrinkTerm;
  const repeatsFigure = name.hasVintageOrStrength && row.hasVintageOrStrength;
  if (!repeatsTerm && !repeatsFigure) return false;
  return computeShare(peers, (peer) => findNameRows(peer).length > 1) < MAX_TWO_NAME_SHARE;
}

/**
 * True if `rows` are a whole drink as `peers` print one: the same kinds of row in the same order.
 */
function hasUsualStructure(rows: OrderedRow[], peers: Block[]): boolean {
  const getStructure = (blockRows: OrderedRow[]): string =>
    blockRows.length === 1
      ? 'name'
      : blockRows.map((row) => [hasPrice(row), row.isGeneric, row.isProse]).join();
  const structure = getStructure(rows);
  return (
    peers.length >= MIN_PEER_COUNT &&
    computeShare(peers, (peer) => getStructure(peer.rows) === structure) >=
      MIN_USUAL_STRUCTURE_SHARE
  );
}

function startsAnotherDrink(block: Block, index: number, peers: Block[]): boolean {
  const { rows } = block;
  const [previous, row, next] = rows.slice(index - 1);
  if (!previous || !row || !couldBeName(row) || endsInConnective(previous.text)) return false;
  const isNameComplete = rows.slice(0, index).filter(couldBeName).length >= MAX_NAME_ROW_COUNT;
  if (isNameComplete && next && isMuchLarger(row, next)) return true;
  if (!isSetLikeNames(row, peers) || wrapsCells(row, previous)) return false;
  if (previous.isProse) return row.hasDrinkTerm && !SENTENCE_PART.test(row.text);
  const mayBeWrapped =
    fillsColumn(previous, peers) && !(hasPrice(previous) && row.hasVintageOrStrength);
  if (mayBeWrapped) return false;
  // The vintage on one row and the price on the next make one drink.
  if (previous.hasVintageOrStrength && !row.hasVintageOrStrength && hasPrice(row)) return false;
  return hasUsualStructure(rows.slice(index), peers) || repeatsName(row, block, peers);
}

function splitDrinks(block: Block, peers: Block[]): Block[] {
  const runs = splitWhere(block.rows, (_previous, _row, index) =>
    startsAnotherDrink(block, index, peers),
  );
  if (runs.length === 1) return [block];
  return runs.map(([first = block.rows[0], ...rest]) => {
    const price = [first, ...rest].find(hasPrice)?.price;
    const isHeading = first.isGeneric && !price && rest.length === 0;
    return { rows: [first, ...rest], price, role: isHeading ? 'heading' : undefined };
  });
}

/** Corrects the `blocks` that hide a drink, as a heading or inside another drink. */
export function recoverDrinks(blocks: Block[]): Block[] {
  return blocks.flatMap((block, index) => {
    const peers = sliceWindow(blocks, index, PEER_WINDOW_RADIUS).filter(
      (other) => other !== block && other.role !== 'heading',
    );
    if (block.role !== 'heading') return splitDrinks(block, peers);
    return isMistakenHeading(block, peers) ? { ...block, role: undefined } : block;
  });
}
