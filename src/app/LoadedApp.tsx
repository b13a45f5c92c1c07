import { useEffect, type ReactElement } from 'react';
import { JournalContext } from '../store/hooks/useJournal';
import type { Journal } from '../store/Journal';
import { ToastProvider } from '../ui/Toast';
import { Navigation } from './Navigation';

/** Everything that needs a loaded journal. */
export function LoadedApp({ journal }: { journal: Journal }): ReactElement {
  useEffect(() => {
    // A failure leaves only unused files behind, and the next launch tries again.
    journal.deleteOrphanPhotos().catch(() => undefined);
  }, [journal]);

  return (
    <JournalContext value={journal}>
      <ToastProvider>
        <Navigation />
      </ToastProvider>
    </JournalContext>
  );
}
