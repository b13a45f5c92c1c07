import type { MomentForm } from '../domain/capture/momentForm';
import type { FilterPreset } from '../domain/filterPreset';
import type { LabelRecord } from '../domain/label';
import type { MomentRecord } from '../domain/moment';
import type { Scan } from '../domain/scan/scan';

/** An unsaved Capture form. `id` is the id of the moment that it creates or edits. */
export interface Draft extends MomentForm {
  id: string;
}

/** The record type of each table. The last three tables never leave the device. */
export interface TableRecords {
  moments: MomentRecord;
  tags: LabelRecord;
  people: LabelRecord;
  presets: FilterPreset;
  scans: Scan;
  drafts: Draft;
  values: { id: string; value: unknown };
}

export type TableId = keyof TableRecords;

export type AnyRecord = TableRecords[TableId];

export interface StoredRow {
  tableId: TableId;
  rowId: string;
  json: string;
}

/** A row to write, or to remove if `json` is absent. */
export interface RowChange extends Omit<StoredRow, 'json'> {
  json: string | undefined;
}
