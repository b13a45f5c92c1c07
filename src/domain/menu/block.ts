import type { OpenerRole } from './assignRoles';
import type { OrderedRow } from './orderRows';

/** A heading, or the consecutive rows that describe one thing. */
export interface Block {
  rows: [OrderedRow, ...OrderedRow[]];
  /** The role of the first row. */
  role?: OpenerRole;
  price?: string;
}

export function getLastRow({ rows }: Block): OrderedRow {
  return rows.at(-1) ?? rows[0];
}
