import { holdsForMost } from './arrays';
import type { OpenerRole } from './assignRoles';
import { getLastRow, type Block } from './block';
import { overlapsHorizontally } from './box';
import type { OrderedRow } from './orderRows';
import { hasPrice, isNearerPrevious, isWiderPitch, recursEveryFewRows } from './rowPatterns';
import { haveSameTypography, isLarger, isMoreProminent } from './typography';
import { endsInConnective, startsInLowercase } from './wording';

/** A row, and the block above it that it may continue. */
interface Candidate {
  row: OrderedRow;
  role?: OpenerRole;
  block: Block;
  nearbyRows: OrderedRow[];
}

/** In line heights. */
const MAX_CONTINUATION_PITCH = 2.6;
const MAX_BLOCK_ROW_COUNT = 12;
/** By how much a name is taller than small print whose letters are as wide as its own. */
const MIN_SMALL_PRINT_RATIO = 1.3;
/** A row that wraps has this many characters, and this share of those of the longest priced row. */
const MIN_WRAPPED_LENGTH = 45;
const MIN_WRAPPED_SHARE = 0.85;

function isDirectlyBelow({ row, block }: Candidate): boolean {
  const lineHeight = Math.max(row.height, getLastRow(block).height);
  return (
    row.pitchAbove <= MAX_CONTINUATION_PITCH * lineHeight &&
    block.rows.some((other) => overlapsHorizontally(row, other))
  );
}

/** True if the row is nearer to the block than either is to its other neighbor. */
function isTightlySpaced({ row, block }: Candidate): boolean {
  return isWiderPitch(Math.min(block.rows[0].pitchAbove, row.pitchBelow), row.pitchAbove);
}

/** True unless the space above the row is wider than that between the block's first two rows. */
function keepsLineSpacing({ row, block }: Candidate): boolean {
  return !isWiderPitch(row.pitchAbove, block.rows[1]?.pitchAbove ?? Infinity);
}

/** True if the block has a bin number or bullet, on a page where those start multi-row entries. */
function isInMarkedEntry({ block, nearbyRows }: Candidate): boolean {
  if (!block.rows[0].hasMarker) return false;
  const successors = nearbyRows.filter((_, index) => nearbyRows[index - 1]?.hasMarker);
  return holdsForMost(successors, (other) => !other.hasMarker);
}

/** True if the block's last row fills the column and the row does not. */
function isWrappedText({ row, block, nearbyRows }: Candidate): boolean {
  const maxLength = Math.max(...nearbyRows.filter(hasPrice).map(({ text }) => text.length));
  const fullLength = Math.max(MIN_WRAPPED_LENGTH, MIN_WRAPPED_SHARE * maxLength);
  return getLastRow(block).text.length >= fullLength && row.text.length < fullLength;
}

/** True if the row states a vintage or a strength the way the block already does. */
function repeatsDate({ row, block }: Candidate): boolean {
  // Under a price, a second vintage is more often a note than a drink that lost its price.
  const startsDrink = hasPrice(block) ? row.hasStrength : row.isDated;
  return (
    startsDrink &&
    !row.isGeneric &&
    block.rows.some((other) => other.isDated && haveSameTypography(other, row))
  );
}

/** True if the row returns to the type of the block's name after smaller or lowercase rows. */
function resumesNameType({ row, block }: Candidate): boolean {
  const lastRow = getLastRow(block);
  const resumesCapitals = block.rows[0].isUppercase && row.isUppercase && !lastRow.isUppercase;
  return resumesCapitals || isLarger(row, lastRow);
}

/** A row that leads the rows below it may still be a wrapped name, or a line inside a long entry. */
function continuesAsOpener(candidate: Candidate): boolean {
  const { row, block } = candidate;
  const [firstRow, secondRow] = block.rows;
  if (hasPrice(block)) return false;
  const isNamed = block.role === 'name' || firstRow.hasMarker === true;
  if (!secondRow) return isNamed || endsInConnective(firstRow.text);
  return isNamed && isLarger(firstRow, row) && keepsLineSpacing(candidate);
}

/** A priced row continues a name that is still waiting for its price. */
function continuesWithPrice(candidate: Candidate): boolean {
  const { row, block, nearbyRows } = candidate;
  const [firstRow, secondRow] = block.rows;
  if (firstRow.isProse) return false;
  if (hasPrice(block)) return row.isProse && isTightlySpaced(candidate);
  if (block.role === 'name' || row.isProse || isInMarkedEntry(candidate)) return true;
  if (secondRow) return isMoreProminent(firstRow, row);
  return (
    endsInConnective(firstRow.text) ||
    isWiderPitch(firstRow.pitchAbove, row.pitchAbove) ||
    recursEveryFewRows(nearbyRows, hasPrice)
  );
}

/** After a description comes its last few words, more small print, or the next name. */
function continuesAfterProse({ row, block }: Candidate): boolean {
  const [firstRow] = block.rows;
  if (startsInLowercase(row.text) || row.text.endsWith('.')) return true;
  return !firstRow.isProse && (row.isGeneric || isMoreProminent(firstRow, row));
}

/** After a price, an unpriced row is detail unless it looks like a name that lost its price. */
function continuesAfterPrice(candidate: Candidate): boolean {
  const { row, block, nearbyRows } = candidate;
  const [firstRow] = block.rows;
  if (row.isGeneric && hasPrice(firstRow)) return true;
  if (resumesNameType(candidate)) return false;
  return (
    row.isGeneric ||
    isMoreProminent(firstRow, row) ||
    firstRow.height > MIN_SMALL_PRINT_RATIO * row.height ||
    isNearerPrevious(row) ||
    isWrappedText(candidate) ||
    (hasPrice(firstRow) && recursEveryFewRows(nearbyRows, hasPrice))
  );
}

function continuesWithoutPrice(candidate: Candidate): boolean {
  const { row, block, nearbyRows } = candidate;
  if (row.isProse) return true;
  if (repeatsDate(candidate)) return false;
  if (isTightlySpaced(candidate)) return true;
  if (getLastRow(block).isProse) return continuesAfterProse(candidate);
  if (isInMarkedEntry(candidate) || isLarger(block.rows[0], row)) return true;
  if (hasPrice(block)) return continuesAfterPrice(candidate);
  if (block.role === 'name') return keepsLineSpacing(candidate);
  return row.hasStrength && recursEveryFewRows(nearbyRows, (other) => other.hasStrength);
}

/** True if `row` is a wrapped name, second line or description of the drink in `block`. */
export function continuesBlock(candidate: Candidate): boolean {
  const { row, role, block } = candidate;
  if (role === 'heading' || block.role === 'heading') return false;
  if (block.rows.length === MAX_BLOCK_ROW_COUNT || !isDirectlyBelow(candidate)) return false;
  if (row.hasMarker && !row.isProse) return false;
  if (role === 'name') return continuesAsOpener(candidate);
  return hasPrice(row) ? continuesWithPrice(candidate) : continuesWithoutPrice(candidate);
}
