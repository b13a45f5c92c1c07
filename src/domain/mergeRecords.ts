import stringifyCanonically from 'fast-json-stable-stringify';
import { mergeIndependentImports } from './importVersion';
import type { JournalRecords } from './journalRecords';
import type { MomentRecord } from './moment';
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

function selectNewestVersion<T extends SyncedRecord>(current: T, candidate: T): T {
  const isCandidateWinner =
    candidate.updatedAt > current.updatedAt ||
    (candidate.updatedAt === current.updatedAt && isTieWinner(candidate, current));
  return isCandidateWinner ? candidate : current;
}

function selectMomentVersion(current: MomentRecord, candidate: MomentRecord): MomentRecord {
  return mergeIndependentImports(current, candidate) ?? selectNewestVersion(current, candidate);
}

function selectWinners<T extends SyncedRecord>(
  local: readonly T[],
  incoming: readonly T[],
  selectVersion: (current: T, candidate: T) => T = selectNewestVersion,
): T[] {
  const newestById = new Map(local.map((record) => [record.id, record]));
  const winnersById = new Map<string, T>();
  for (const candidate of incoming) {
    const current = newestById.get(candidate.id);
    const winner = current === undefined ? candidate : selectVersion(current, candidate);
    if (winner !== current) {
      newestById.set(winner.id, winner);
      winnersById.set(winner.id, winner);
    }
  }
  return [...winnersById.values()];
}

/**
 * Returns what to store to merge `incoming` into `local`: each incoming record that is new or has
 * the newest `updatedAt`, and the earliest `scanUnlockedAt`. Devices converge in any merge order.
 */
export function mergeRecords(local: JournalRecords, incoming: JournalRecords): JournalRecords {
  return {
    moments: selectWinners(local.moments, incoming.moments, selectMomentVersion),
    tags: selectWinners(local.tags, incoming.tags),
    people: selectWinners(local.people, incoming.people),
    presets: selectWinners(local.presets, incoming.presets),
    // `sort` moves undefined to the end.
    scanUnlockedAt: [local.scanUnlockedAt, incoming.scanUnlockedAt].sort()[0],
  };
}
