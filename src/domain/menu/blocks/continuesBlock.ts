import { holdsForMost } from '../arrays';
import { overlapsHorizontally } from '../geometry/box';
import { haveSameTypography, isLarger, isMoreProminent } from '../geometry/typography';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import { endsInConnective } from '../wording/analyzeWording';
import { startsInLowercase } from '../wording/prose';
import type { OpenerRole } from './assignRoles';
import { getLastRow, MAX_BLOCK_ROW_COUNT, type Block } from './block';
import {
  isNearerPrevious,
  isWiderPitch,
  namesWine,
  recursEveryFewRows,
  wrapsCells,
} from './rowPatterns';

/** A row, and the block above it that it may continue. */
interface Candidate {
  row: OrderedRow;
  role?: OpenerRole;
  block: Block;
  nearbyRows: OrderedRow[];
}

/** In line heights. */
const MAX_CONTINUATION_PITCH = 2.6;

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

/** True unless the space above the row is wider than that between the block's last two rows. */
function keepsLineSpacing({ row, block }: Candidate): boolean {
  return !isWiderPitch(
    row.pitchAbove,
    block.rows.length > 1 ? getLastRow(block).pitchAbove : Infinity,
  );
}

/** True if the block has a bin number or bullet, on a page where those start multi-row entries. */
function isInMarkedEntry({ block, nearbyRows }: Candidate): boolean {
  if (!block.rows[0].hasMarker) return false;
  const successors = nearbyRows.filter((_, index) => nearbyRows[index - 1]?.hasMarker);
  return holdsForMost(successors, (other) => !other.hasMarker);
}

/** True if the row has a vintage or strength, and so does a row of the block in the same type. */
function repeatsVintageOrStrength({ row, block }: Candidate): boolean {
  // Close under a price, a second vintage is more often a note than a drink with an unread price.
  const startsDrink =
    hasPrice(block) && isNearerPrevious(row) ? row.hasStrength : row.hasVintageOrStrength;
  return (
    startsDrink &&
    !row.isGeneric &&
    block.rows.some((other) => other.hasVintageOrStrength && haveSameTypography(other, row))
  );
}

/** An opener continues an unpriced block as a wrapped name, or as a line inside a long entry. */
function continuesAsOpener(candidate: Candidate): boolean {
  const { row, block } = candidate;
  const [firstRow, secondRow] = block.rows;
  if (hasPrice(block)) return false;
  const isNamed = block.role === 'name' || firstRow.hasMarker === true;
  if (!secondRow) return isNamed || endsInConnective(firstRow.text);
  return isNamed && isLarger(firstRow, row) && keepsLineSpacing(candidate);
}

/**
 * A priced row continues an unpriced name. After a price, only close detail continues the block.
 */
function continuesWithPrice(candidate: Candidate): boolean {
  const { row, block, nearbyRows } = candidate;
  const [firstRow] = block.rows;
  if (firstRow.isProse) return false;
  if (hasPrice(block)) return (row.isProse || row.isGeneric) && isTightlySpaced(candidate);
  if (block.role === 'name' || row.isProse || isInMarkedEntry(candidate)) return true;
  if (row.hasStrength === firstRow.hasStrength && repeatsVintageOrStrength(candidate)) return false;
  return (
    endsInConnective(getLastRow(block).text) ||
    isWiderPitch(firstRow.pitchAbove, row.pitchAbove) ||
    recursEveryFewRows(nearbyRows, hasPrice)
  );
}

/** After prose, a row continues the block if it ends the sentence or is generic or small print. */
function continuesAfterProse({ row, block }: Candidate): boolean {
  const [firstRow] = block.rows;
  if (startsInLowercase(row.text) || row.text.endsWith('.')) return true;
  return !firstRow.isProse && (row.isGeneric || isMoreProminent(firstRow, row));
}

/** After a price, an unpriced row is detail unless it looks like a name whose price OCR missed. */
function continuesAfterPrice({ row, block, nearbyRows }: Candidate): boolean {
  const [firstRow] = block.rows;
  const isSecondName = !row.isGeneric && block.rows.some((other) => !other.isGeneric);
  if (!isSecondName) return true;
  const isSetAsDetail =
    isMoreProminent(firstRow, row) || isNearerPrevious(row) || wrapsCells(row, firstRow);
  return isSetAsDetail || (hasPrice(firstRow) && recursEveryFewRows(nearbyRows, hasPrice));
}

function continuesWithoutPrice(candidate: Candidate): boolean {
  const { row, block, nearbyRows } = candidate;
  if (row.isProse) return true;
  if (repeatsVintageOrStrength(candidate)) return false;
  if (isTightlySpaced(candidate)) return true;
  if (getLastRow(block).isProse) return continuesAfterProse(candidate);
  if (isInMarkedEntry(candidate)) return true;
  if (!hasPrice(block) && namesWine(block.rows[0]) && namesWine(row)) return false;
  if (isLarger(block.rows[0], row)) return true;
  if (hasPrice(block)) return continuesAfterPrice(candidate);
  if (endsInConnective(getLastRow(block).text)) return true;
  if (block.role === 'name') return keepsLineSpacing(candidate);
  return row.hasStrength && recursEveryFewRows(nearbyRows, (other) => other.hasStrength);
}

/** True if `row` is a wrapped name, second line or description of the drink in `block`. */
export function continuesBlock(candidate: Candidate): boolean {
  const { row, role, block } = candidate;
  if (role === 'heading' || block.role === 'heading') return false;
  if (block.rows.length === MAX_BLOCK_ROW_COUNT) return false;
  if (row.isField && !block.rows[0].isField) return !hasPrice(row) || !hasPrice(block);
  if (!isDirectlyBelow(candidate)) return false;
  if (row.hasMarker && !row.isProse) return false;
  if (role === 'name') return continuesAsOpener(candidate);
  return hasPrice(row) ? continuesWithPrice(candidate) : continuesWithoutPrice(candidate);
}
