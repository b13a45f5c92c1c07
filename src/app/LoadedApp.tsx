import type { ReactElement } from 'react';
import { LockGate } from '../features/lock/LockGate';
import { JournalContext } from '../store/hooks/useJournal';
import type { Journal } from '../store/Journal';
import { SyncProvider } from '../sync/SyncProvider';
import { ToastProvider } from '../ui/Toast';
import { Navigation } from './Navigation';
import { useCleanup } from './useCleanup';

/** Everything that needs a loaded journal. */
export function LoadedApp({ journal }: { journal: Journal }): ReactElement {
  useCleanup(journal);
  return (
    <JournalContext value={journal}>
      <SyncProvider>
        <LockGate>
          <ToastProvider>
            <Navigation />
          </ToastProvider>
        </LockGate>
      </SyncProvider>
    </JournalContext>
  );
}
