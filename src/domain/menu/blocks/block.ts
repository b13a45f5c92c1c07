import type { OrderedRow } from '../rows/orderRows';
import type { OpenerRole } from './assignRoles';

/** A heading, or the consecutive rows that describe one thing. */
export interface Block {
  rows: [OrderedRow, ...OrderedRow[]];
  /** The role of the first row. */
  role?: OpenerRole;
  price?: string;
}

/** A `start` is the first row of a block that is not a heading. */
export type RowLabel = 'heading' | 'start' | 'continuation';

export interface LabelledRow extends OrderedRow {
  label: RowLabel;
  role?: OpenerRole;
}

export const MAX_BLOCK_ROW_COUNT = 12;

export function getLastRow({ rows }: Block): OrderedRow {
  return rows.at(-1) ?? rows[0];
}
