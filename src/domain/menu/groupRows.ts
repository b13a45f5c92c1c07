import { computeShare } from './arrays';
import { overlapsHorizontally } from './box';
import { findOpeners, type OpenerRole } from './findOpeners';
import type { OrderedRow } from './orderRows';
import { findNearbyRows, isWiderPitch } from './spacing';
import { haveSameTypography, isLarger, isMoreProminent } from './typography';
import { endsInConnective, startsInLowercase } from './wording';

/** A heading, or the rows that describe one thing. */
export interface Block {
  rows: [OrderedRow, ...OrderedRow[]];
  role?: OpenerRole;
  price?: string;
}

/** In line heights. */
const MAX_CONTINUATION_PITCH = 2.6;
const MAX_BLOCK_ROW_COUNT = 12;
const MIN_PATTERN_COUNT = 3;
const MIN_MULTILINE_SHARE = 0.75;

/** True if the rows that satisfy `isAnchor`, one per drink, are rarely next to each other. */
function areSpreadOut(rows: OrderedRow[], isAnchor: (row: OrderedRow) => boolean): boolean {
  const successors = rows.flatMap((row, index) => (isAnchor(row) ? (rows[index + 1] ?? []) : []));
  return (
    rows.filter(isAnchor).length >= Math.max(MIN_PATTERN_COUNT, rows.length / 4) &&
    computeShare(successors, (row) => !isAnchor(row)) >= MIN_MULTILINE_SHARE
  );
}

/** True if `row` is nearer to `block` than either is to its other neighbor. */
function isTightlySpaced(row: OrderedRow, { rows: [firstRow] }: Block): boolean {
  return isWiderPitch(Math.min(firstRow.pitchAbove, row.pitchBelow), row.pitchAbove);
}

function continuesWithPrice(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  const [firstRow] = block.rows;
  if (firstRow.isProse) return false;
  if (block.price) return row.isProse && isTightlySpaced(row, block);
  if (block.role === 'name' || firstRow.hasMarker || row.isProse) return true;
  return (
    block.rows.length === 1 &&
    (endsInConnective(firstRow.text) ||
      isWiderPitch(firstRow.pitchAbove, row.pitchAbove) ||
      areSpreadOut(nearbyRows, hasPrice))
  );
}

function hasPrice(row: OrderedRow): boolean {
  return row.price !== undefined;
}

function continuesPricedBlock(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  const [firstRow] = block.rows;
  if (isMoreProminent(row, block.rows.at(-1) ?? firstRow) && !row.isGeneric) return false;
  return (
    row.isGeneric ||
    isMoreProminent(firstRow, row) ||
    isWiderPitch(row.pitchBelow, row.pitchAbove) ||
    (hasPrice(firstRow) && areSpreadOut(nearbyRows, hasPrice))
  );
}

function continuesWithoutPrice(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  const [firstRow] = block.rows;
  if (row.isProse) return true;
  const isSecondDate =
    row.isDated && block.rows.some((other) => other.isDated && haveSameTypography(other, row));
  if (isSecondDate && !block.price && !row.isGeneric) return false;
  if (isTightlySpaced(row, block)) return true;
  if (block.rows.at(-1)?.isProse) {
    const endsSentence = startsInLowercase(row.text) || row.text.endsWith('.');
    return endsSentence || (!firstRow.isProse && (row.isGeneric || isMoreProminent(firstRow, row)));
  }
  if (block.role === 'name' || firstRow.hasMarker || isLarger(firstRow, row)) return true;
  if (block.price) return continuesPricedBlock(row, block, nearbyRows);
  return row.hasStrength && !isSecondDate && areSpreadOut(nearbyRows, (other) => other.hasStrength);
}

function continuesBlock(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  if (block.role === 'heading' || block.rows.length === MAX_BLOCK_ROW_COUNT) return false;
  const lineHeight = Math.max(row.height, block.rows.at(-1)?.height ?? 0);
  const isAdjacent =
    row.pitchAbove <= MAX_CONTINUATION_PITCH * lineHeight &&
    block.rows.some((other) => overlapsHorizontally(row, other));
  if (!isAdjacent || (row.hasMarker && !row.isProse)) return false;
  return hasPrice(row)
    ? continuesWithPrice(row, block, nearbyRows)
    : continuesWithoutPrice(row, block, nearbyRows);
}

/** The space around a heading is wide in any layout, so it is no evidence of how rows group. */
function endColumnsAtHeadings(rows: OrderedRow[], roles: (OpenerRole | undefined)[]): OrderedRow[] {
  return rows.map((row, index) => ({
    ...row,
    pitchAbove: roles[index - 1] === 'heading' ? Infinity : row.pitchAbove,
    pitchBelow: roles[index + 1] === 'heading' ? Infinity : row.pitchBelow,
  }));
}

/** Groups `rows` so that each drink's wrapped name, second line and description are one block. */
export function groupRows(rows: OrderedRow[]): Block[] {
  const roles = findOpeners(rows);
  const blocks: Block[] = [];
  for (const [index, row] of endColumnsAtHeadings(rows, roles).entries()) {
    const block = blocks.at(-1);
    const role = roles[index];
    if (block && !role && continuesBlock(row, block, findNearbyRows(rows, index))) {
      block.rows.push(row);
      block.price ??= row.price;
    } else {
      blocks.push({ rows: [row], role, price: row.price });
    }
  }
  return blocks;
}
