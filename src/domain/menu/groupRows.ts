import { computeShare } from './arrays';
import { overlapsHorizontally } from './box';
import { findOpeners, type OpenerRole } from './findOpeners';
import type { OrderedRow } from './orderRows';
import { findNearbyRows, isWiderPitch } from './spacing';
import { haveSameSize, haveSameTypography, isLarger, isMoreProminent } from './typography';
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
const MIN_SMALL_PRINT_RATIO = 1.3;
/** In characters, and as a share of the longest priced row. */
const MIN_WRAPPED_LENGTH = 45;
const MIN_WRAPPED_SHARE = 0.85;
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
  if (block.rows.length > 1) return isMoreProminent(firstRow, row);
  return (
    endsInConnective(firstRow.text) ||
    isWiderPitch(firstRow.pitchAbove, row.pitchAbove) ||
    areSpreadOut(nearbyRows, hasPrice)
  );
}

function hasPrice(row: OrderedRow): boolean {
  return row.price !== undefined;
}

/** True if `row` is so long that its text may wrap onto the next row. */
function fillsColumn(row: OrderedRow, nearbyRows: OrderedRow[]): boolean {
  const maxLength = Math.max(...nearbyRows.filter(hasPrice).map(({ text }) => text.length));
  return row.text.length >= Math.max(MIN_WRAPPED_LENGTH, MIN_WRAPPED_SHARE * maxLength);
}

function continuesPricedBlock(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  const [firstRow] = block.rows;
  const lastRow = block.rows.at(-1) ?? firstRow;
  const resumesCapitals = firstRow.isUppercase && row.isUppercase && !lastRow.isUppercase;
  if ((resumesCapitals || isLarger(row, lastRow)) && !(row.isGeneric && hasPrice(firstRow)))
    return false;
  return (
    row.isGeneric ||
    isMoreProminent(firstRow, row) ||
    firstRow.height > MIN_SMALL_PRINT_RATIO * row.height ||
    fillsColumn(lastRow, nearbyRows) ||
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

function canExtend(block: Block, row: OrderedRow): boolean {
  if (block.role === 'heading' || block.rows.length === MAX_BLOCK_ROW_COUNT) return false;
  if (row.hasMarker && !row.isProse) return false;
  const lineHeight = Math.max(row.height, block.rows.at(-1)?.height ?? 0);
  return (
    row.pitchAbove <= MAX_CONTINUATION_PITCH * lineHeight &&
    block.rows.some((other) => overlapsHorizontally(row, other))
  );
}

/** True if `row`, though it stands out from the rows below it, is part of the name's entry above. */
function continuesName(row: OrderedRow, block: Block): boolean {
  const [firstRow, secondRow] = block.rows;
  if (block.price || !canExtend(block, row)) return false;
  const isNamed = block.role === 'name' || firstRow.hasMarker === true;
  if (!secondRow) return isNamed || endsInConnective(firstRow.text);
  return isNamed && isLarger(firstRow, row) && !isWiderPitch(row.pitchAbove, secondRow.pitchAbove);
}

function continuesBlock(row: OrderedRow, block: Block, nearbyRows: OrderedRow[]): boolean {
  if (!canExtend(block, row)) return false;
  return hasPrice(row)
    ? continuesWithPrice(row, block, nearbyRows)
    : continuesWithoutPrice(row, block, nearbyRows);
}

/** True if nothing but letter case sets any row apart, and case follows no pattern. */
function isPlainList(rows: OrderedRow[]): boolean {
  const isPlain = (row: OrderedRow, index: number): boolean =>
    !hasPrice(row) &&
    !row.isProse &&
    !row.isSectionTitle &&
    row.hasMarker === rows[0]?.hasMarker &&
    haveSameSize(row, rows[index - 1] ?? row) &&
    !isWiderPitch(row.pitchAbove, row.pitchBelow) &&
    !isWiderPitch(row.pitchBelow, row.pitchAbove);
  const alternatesCase =
    rows.length >= 2 * MIN_PATTERN_COUNT &&
    rows.every((row, index) => row.isUppercase === (index % 2 === 0));
  return rows.every(isPlain) && !alternatesCase && !areSpreadOut(rows, (row) => row.hasStrength);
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
  if (isPlainList(rows)) return rows.map((row) => ({ rows: [row] }));
  const roles = findOpeners(rows);
  const blocks: Block[] = [];
  for (const [index, row] of endColumnsAtHeadings(rows, roles).entries()) {
    const block = blocks.at(-1);
    const role = roles[index];
    const continues =
      block &&
      (role
        ? role === 'name' && continuesName(row, block)
        : continuesBlock(row, block, findNearbyRows(rows, index)));
    if (continues) {
      block.rows.push(row);
      block.price ??= row.price;
    } else {
      blocks.push({ rows: [row], role, price: row.price });
    }
  }
  return blocks;
}
