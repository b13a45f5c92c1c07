import stringifyCanonically from 'fast-json-stable-stringify';
import type { JournalRecords } from './journalRecords';
import type { SyncedRecord } from './syncedRecord';

/** Decides between two versions with one `updatedAt`, identically on every device. */
function isTieWinner(candidate: SyncedRecord, current: SyncedRecord): boolean {
  // Most ties are one version on both sides, which the native serializer detects quickly.
  if (JSON.stringify(candidate) === JSON.stringify(current)) return false;

  const isCandidateDeleted = candidate.deletedAt !== undefined;
  if (isCandidateDeleted !== (current.deletedAt !== undefined)) return isCandidateDeleted;

  // The shorter text wins, so an empty tombstone replaces the deleted moment that it came from.
  const candidateText = stringifyCanonically(candidate);
  const currentText = stringifyCanonically(current);
  return candidateText.length === currentText.length
    ? candidateText > currentText
    : candidateText.length < currentText.length;
}

function selectWinners<T extends SyncedRecord>(local: readonly T[], incoming: readonly T[]): T[] {
  const newestById = new Map(local.map((record) => [record.id, record]));
  const winnersById = new Map<string, T>();
  for (const candidate of incoming) {
    const current = newestById.get(candidate.id);
    if (
      current === undefined ||
      candidate.updatedAt > current.updatedAt ||
      (candidate.updatedAt === current.updatedAt && isTieWinner(candidate, current))
    ) {
      newestById.set(candidate.id, candidate);
      winnersById.set(candidate.id, candidate);
    }
  }
  return [...winnersById.values()];
}

/**
 * Returns what to store to merge `incoming` into `local`: each incoming record that is new or has
 * the newest `updatedAt`, and the earliest `scanUnlockedAt`. Merge order never changes the outcome.
 */
export function mergeRecords(local: JournalRecords, incoming: JournalRecords): JournalRecords {
  return {
    moments: selectWinners(local.moments, incoming.moments),
    tags: selectWinners(local.tags, incoming.tags),
    people: selectWinners(local.people, incoming.people),
    presets: selectWinners(local.presets, incoming.presets),
    // `sort` moves undefined to the end.
    scanUnlockedAt: [local.scanUnlockedAt, incoming.scanUnlockedAt].sort()[0],
  };
}
