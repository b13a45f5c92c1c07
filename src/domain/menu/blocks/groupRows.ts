import { haveSameSize } from '../geometry/typography';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import { assignRoles, type OpenerRole } from './assignRoles';
import type { Block, LabelledRow } from './block';
import { continuesBlock } from './continuesBlock';
import { relabelIndentedSections } from './relabelIndentedSections';
import { relabelOutliers } from './relabelOutliers';
import { relabelParagraphs } from './relabelParagraphs';
import { findNearbyRows, isNearerNext, isNearerPrevious, recursEveryFewRows } from './rowPatterns';

function isPlainRow(row: OrderedRow, index: number, rows: OrderedRow[]): boolean {
  const previous = rows[index - 1] ?? row;
  const isEvenlySpaced = !isNearerNext(row) && !isNearerPrevious(row);
  const isSetAlike = haveSameSize(row, previous) && row.hasMarker === previous.hasMarker;
  return isEvenlySpaced && isSetAlike && !hasPrice(row) && !row.isProse;
}

/** True if every second row, from the first, is in capitals. */
function alternatesCase(rows: OrderedRow[]): boolean {
  return (
    recursEveryFewRows(rows, (row) => row.isUppercase) &&
    rows.every((row, index) => row.isUppercase === (index % 2 === 0))
  );
}

/** True if no title, price, type size, spacing or recurring pattern sets any of `rows` apart. */
function isPlainList(rows: OrderedRow[]): boolean {
  if (rows[0]?.isSectionTitle || !rows.every(isPlainRow)) return false;
  return !alternatesCase(rows) && !recursEveryFewRows(rows, (row) => row.hasStrength);
}

/** The space around a heading is wide in any layout, so it is no evidence of how rows group. */
function ignoreHeadingPitches(rows: OrderedRow[], roles: (OpenerRole | undefined)[]): OrderedRow[] {
  return rows.map((row, index) => ({
    ...row,
    pitchAbove: roles[index - 1] === 'heading' ? Infinity : row.pitchAbove,
    pitchBelow: roles[index + 1] === 'heading' ? Infinity : row.pitchBelow,
  }));
}

function appendRow(blocks: Block[], row: LabelledRow): void {
  const block = blocks.at(-1);
  if (block && row.label === 'continuation') {
    block.rows.push(row);
    block.price ??= row.price;
  } else {
    const role = row.label === 'heading' ? 'heading' : row.role && 'name';
    blocks.push({ rows: [row], role, price: row.price });
  }
}

/** Labels each of `rows` by its role and by the block above it. */
function labelRows(rows: OrderedRow[]): LabelledRow[] {
  const roles = assignRoles(rows);
  const blocks: Block[] = [];
  return ignoreHeadingPitches(rows, roles).map((row, index) => {
    const block = blocks.at(-1);
    const role = roles[index];
    const isContinuation =
      block && continuesBlock({ row, role, block, nearbyRows: findNearbyRows(rows, index) });
    const startLabel = role === 'heading' ? 'heading' : 'start';
    const label = isContinuation ? 'continuation' : startLabel;
    appendRow(blocks, { ...row, role, label });
    // `rows[index]` restores the measured pitches, which the later passes compare.
    return { ...row, ...rows[index], role, label };
  });
}

/** Groups `rows` so that each drink's wrapped name, second line and description are one block. */
export function groupRows(rows: OrderedRow[]): Block[] {
  if (isPlainList(rows)) return rows.map((row) => ({ rows: [row] }));
  const labelledRows = labelRows(rows);
  const correctedRows = relabelIndentedSections(relabelParagraphs(relabelOutliers(labelledRows)));
  const blocks: Block[] = [];
  for (const row of correctedRows) appendRow(blocks, row);
  return blocks;
}
