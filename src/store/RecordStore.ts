import { createStore, type Tables } from 'tinybase/store';
import { getOrCreate } from '../domain/getOrCreate';
import { isActiveMoment, type Moment, type MomentRecord } from '../domain/moment';
import type { MomentIndex, MomentIndexClass } from '../domain/momentIndex';
import type { Unsubscribe } from '../services/subscription';
import type { StoredValue } from './storedValues';
import type { AnyRecord, RowChange, StoredRow, TableId, TableRecords } from './tables';

/** After a larger commit, such as an import, building the indexes again is faster than updating them. */
const MAX_INCREMENTAL_CHANGE_COUNT = 500;

interface ParsedTable<T> {
  recordsById: Map<string, T>;
  /** Keeps its identity until the table changes, so React can compare it. */
  snapshot?: readonly T[];
}

/**
 * The committed records, in memory. TinyBase holds each one as a single JSON cell and notifies
 * listeners; reads come from a cache of parsed records, which callers must not mutate.
 */
export class RecordStore {
  private readonly store = createStore();
  private readonly parsedTables = new Map<TableId, ParsedTable<AnyRecord>>();
  private readonly indexes = new Map<MomentIndexClass<MomentIndex>, MomentIndex>();

  constructor(rows: readonly StoredRow[]) {
    const tables: Tables = {};
    for (const { tableId, rowId, json } of rows) {
      this.getTable(tableId).recordsById.set(rowId, JSON.parse(json) as AnyRecord);
      (tables[tableId] ??= {})[rowId] = { json };
    }
    this.store.setTables(tables);
  }

  getRecord<Id extends TableId>(tableId: Id, rowId: string): TableRecords[Id] | undefined {
    return this.getTable(tableId).recordsById.get(rowId);
  }

  /** Includes deleted records. */
  getRecords<Id extends TableId>(tableId: Id): readonly TableRecords[Id][] {
    const table = this.getTable(tableId);
    table.snapshot ??= [...table.recordsById.values()];
    return table.snapshot;
  }

  getValue<T>({ key, defaultValue }: StoredValue<T>): T {
    return (this.getRecord('values', key)?.value as T | undefined) ?? defaultValue;
  }

  /** Returns `undefined` for a deleted moment. */
  getActiveMoment(momentId: string): Moment | undefined {
    const record = this.getRecord('moments', momentId);
    return record !== undefined && isActiveMoment(record) ? record : undefined;
  }

  getActiveMoments(): Moment[] {
    return this.getRecords('moments').filter(isActiveMoment);
  }

  /** Builds the index on first use; after that each changed moment updates it. */
  getIndex<T extends MomentIndex>(IndexClass: MomentIndexClass<T>): T {
    return getOrCreate(
      this.indexes,
      IndexClass,
      () => new IndexClass(this.getActiveMoments()),
    ) as T;
  }

  subscribeToTables(tableIds: readonly TableId[], listener: () => void): Unsubscribe {
    const listenerIds = tableIds.map((tableId) => this.store.addTableListener(tableId, listener));
    return () => listenerIds.forEach((listenerId) => this.store.delListener(listenerId));
  }

  subscribeToRecord(tableId: TableId, rowId: string, listener: () => void): Unsubscribe {
    const listenerId = this.store.addRowListener(tableId, rowId, listener);
    return () => this.store.delListener(listenerId);
  }

  /** Only `Journal` calls this, after the database has committed `changes`. */
  applyChanges(changes: readonly RowChange[]): void {
    if (changes.length > MAX_INCREMENTAL_CHANGE_COUNT) this.indexes.clear();
    this.store.transaction(() => changes.forEach((change) => this.applyChange(change)));
  }

  private applyChange({ tableId, rowId, json }: RowChange): void {
    const table = this.getTable(tableId);
    const previous = table.recordsById.get(rowId);
    table.snapshot = undefined;
    if (json === undefined) {
      table.recordsById.delete(rowId);
      this.store.delRow(tableId, rowId);
    } else {
      table.recordsById.set(rowId, JSON.parse(json) as AnyRecord);
      this.store.setCell(tableId, rowId, 'json', json);
    }
    if (tableId === 'moments') {
      this.updateIndexes(previous as MomentRecord | undefined, this.getActiveMoment(rowId));
    }
  }

  private updateIndexes(previous: MomentRecord | undefined, next: Moment | undefined): void {
    for (const index of this.indexes.values()) {
      if (previous !== undefined && isActiveMoment(previous)) index.removeMoment(previous);
      if (next !== undefined) index.addMoment(next);
    }
  }

  private getTable<Id extends TableId>(tableId: Id): ParsedTable<TableRecords[Id]> {
    const table = getOrCreate(this.parsedTables, tableId, () => ({ recordsById: new Map() }));
    return table as ParsedTable<TableRecords[Id]>;
  }
}

/** The store without its write method: every write goes through `Journal.runCommand`. */
export type RecordReader = Omit<RecordStore, 'applyChanges'>;
