import { createContext, use, useSyncExternalStore } from 'react';
import { saveValue } from '../store/commands/values';
import { useJournal } from '../store/hooks/useJournal';
import type { SyncEngine } from './SyncEngine';
import type { SyncProblem, SyncStatus } from './syncStatus';
import { ICLOUD_SYNC_ENABLED } from './syncValues';

/** Holds `undefined` while sync is off. */
export const SyncEngineContext = createContext<SyncEngine | undefined>(undefined);

const OFF_STATUS: SyncStatus = { kind: 'off' };

const OFF_STATUS_SOURCE: Pick<SyncEngine, 'subscribe' | 'getStatus'> = {
  subscribe: () => () => undefined,
  getStatus: () => OFF_STATUS,
};

export interface SyncControls {
  status: SyncStatus;
  setEnabled: (isEnabled: boolean) => void;
  syncNow: () => void;
  /** Returns the button that goes with `problem`. */
  getRecoveryAction: (problem: SyncProblem) => { label: string; onPress: () => void };
}

/** `onWriteError` receives the failure to store a choice. */
export function useSync(onWriteError: (error: unknown) => void): SyncControls {
  const journal = useJournal();
  const engine = use(SyncEngineContext);
  const { subscribe, getStatus } = engine ?? OFF_STATUS_SOURCE;
  const syncNow = (): void => engine?.syncNow();
  return {
    status: useSyncExternalStore(subscribe, getStatus),
    setEnabled: (isEnabled) =>
      void saveValue(journal, ICLOUD_SYNC_ENABLED, isEnabled).catch(onWriteError),
    syncNow,
    getRecoveryAction(problem) {
      if (problem.kind !== 'accountChanged') return { label: 'Try again', onPress: syncNow };
      return {
        label: 'Sync with this account',
        onPress: () => void engine?.switchAccount(problem.accountId).catch(onWriteError),
      };
    },
  };
}
