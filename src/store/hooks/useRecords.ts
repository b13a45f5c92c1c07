import { useCallback, useSyncExternalStore } from 'react';
import { isActiveMoment, type Moment } from '../../domain/moment';
import type { StoredValue } from '../storedValues';
import type { TableId, TableRecords } from '../tables';
import { useJournal } from './useJournal';

/** Includes deleted records. */
export function useRecords<Id extends TableId>(tableId: Id): readonly TableRecords[Id][] {
  const { records } = useJournal();
  const subscribe = useCallback(
    (listener: () => void) => records.subscribeToTables([tableId], listener),
    [records, tableId],
  );
  return useSyncExternalStore(subscribe, () => records.getRecords(tableId));
}

export function useRecord<Id extends TableId>(
  tableId: Id,
  rowId: string,
): TableRecords[Id] | undefined {
  const { records } = useJournal();
  const subscribe = useCallback(
    (listener: () => void) => records.subscribeToRecord(tableId, rowId, listener),
    [records, tableId, rowId],
  );
  return useSyncExternalStore(subscribe, () => records.getRecord(tableId, rowId));
}

/** Returns `undefined` for a deleted moment. */
export function useActiveMoment(momentId: string): Moment | undefined {
  const record = useRecord('moments', momentId);
  return record !== undefined && isActiveMoment(record) ? record : undefined;
}

export function useStoredValue<T>({ key, defaultValue }: StoredValue<T>): T {
  return (useRecord('values', key)?.value as T | undefined) ?? defaultValue;
}
