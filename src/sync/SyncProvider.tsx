import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../services/useServices';
import { useJournal } from '../store/hooks/useJournal';
import { useStoredValue } from '../store/hooks/useRecords';
import { SyncEngine } from './SyncEngine';
import { ICLOUD_SYNC_ENABLED } from './syncValues';
import { SyncEngineContext } from './useSync';

/** Runs a `SyncEngine` while sync is on. While it is off, nothing exists that could call iCloud. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const journal = useJournal();
  const isEnabled = useStoredValue(ICLOUD_SYNC_ENABLED);
  const engine = useMemo(
    () => (isEnabled ? new SyncEngine(journal, services) : undefined),
    [isEnabled, journal, services],
  );
  useEffect(() => engine?.start(), [engine]);
  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
