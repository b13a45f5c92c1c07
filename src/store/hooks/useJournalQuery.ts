import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { SYNCED_TABLE_IDS } from '../../domain/journalRecords';
import type { RecordReader } from '../RecordStore';
import { useJournal } from './useJournal';

export type JournalQuery<T> = (records: RecordReader) => T;

function cacheQuery<T>(records: RecordReader, query: JournalQuery<T>): () => T {
  let cache: { snapshots: unknown[]; result: T } | undefined;
  return () => {
    const snapshots = SYNCED_TABLE_IDS.map((tableId) => records.getRecords(tableId));
    if (!cache?.snapshots.every((snapshot, index) => snapshot === snapshots[index])) {
      cache = { snapshots, result: query(records) };
    }
    return cache.result;
  };
}

/**
 * Runs `query` again whenever a moment, tag, person or preset changes.
 * `query` must keep its identity between renders: pass a module function or use `useCallback`.
 */
export function useJournalQuery<T>(query: JournalQuery<T>): T {
  const { records } = useJournal();
  const subscribe = useCallback(
    (listener: () => void) => records.subscribeToTables(SYNCED_TABLE_IDS, listener),
    [records],
  );
  const getResult = useMemo(() => cacheQuery(records, query), [records, query]);
  return useSyncExternalStore(subscribe, getResult);
}
