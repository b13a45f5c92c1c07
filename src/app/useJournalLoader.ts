import { useEffect, useState } from 'react';
import { StorageFullError } from '../services/errors';
import { useServices } from '../services/useServices';
import { Journal } from '../store/Journal';
import { NewerDatabaseError } from '../store/recordDatabase';
import { STORAGE_FULL_ERROR, type ErrorDescription } from '../ui/writeErrors';

type LoadState =
  | { kind: 'loading' }
  | { kind: 'loaded'; journal: Journal }
  | { kind: 'failed'; error: ErrorDescription };

function describeLoadError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) return STORAGE_FULL_ERROR;
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update the app to open your journal',
      message: 'A newer version of the app saved this journal. Nothing has been erased.',
    };
  }
  return {
    title: 'Your journal couldn’t be opened',
    message:
      'Nothing has been erased. Try again, or restart your iPhone. Don’t delete the app: that would delete the journal with it.',
  };
}

export function useJournalLoader(): { state: LoadState; retryLoad: () => void } {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ kind: 'loading' });
  const isLoading = state.kind === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    Journal.open(services).then(
      (journal) => setState({ kind: 'loaded', journal }),
      (error) => setState({ kind: 'failed', error: describeLoadError(error) }),
    );
  }, [isLoading, services]);

  return { state, retryLoad: () => setState({ kind: 'loading' }) };
}
