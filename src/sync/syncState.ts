import { saveValue } from '../store/commands/values';
import type { Journal } from '../store/Journal';
import { SUPERSEDED_VERSION, SYNC_STATE, type SyncState } from './syncValues';

export function updateSyncState(
  journal: Journal,
  getChanges: (state: SyncState) => Partial<SyncState>,
): Promise<void> {
  return journal.runCommand((transaction) => {
    const state = journal.records.getValue(SYNC_STATE);
    transaction.setValue(SYNC_STATE, { ...state, ...getChanges(state) });
  });
}

/** Allows sync with `accountId`, and discards what is known about another account's files. */
export function acceptAccount(journal: Journal, accountId: string): Promise<void> {
  return saveValue(journal, SYNC_STATE, { ...SYNC_STATE.defaultValue, accountId });
}

/** Returns `mergedVersions` with this device's changeset marked for replacement. */
export function supersedeOwnChangeset(state: SyncState): SyncState['mergedVersions'] {
  const { ownChangeset, mergedVersions } = state;
  if (ownChangeset === undefined) return mergedVersions;
  return { ...mergedVersions, [ownChangeset.name]: SUPERSEDED_VERSION };
}

/** Returns `mergedVersions` with every changeset marked for replacement. */
export function supersedeAllChangesets(state: SyncState): SyncState['mergedVersions'] {
  return Object.fromEntries(
    Object.keys(state.mergedVersions).map((name) => [name, SUPERSEDED_VERSION]),
  );
}
