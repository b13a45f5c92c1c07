import { useState } from 'react';
import type { Scan } from '../../../domain/scan/scan';
import { toTimestamp } from '../../../domain/syncedRecord';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import type { PhotoSource } from '../../../services/photoPicker';
import { useServices } from '../../../services/useServices';
import { useJournal } from '../../../store/hooks/useJournal';
import { describePickFailure } from '../../../ui/pickErrors';
import type { ErrorDescription } from '../../../ui/writeErrors';
import { describeReadError, readPage } from '../readPage';

type StartStatus =
  { kind: 'idle' | 'reading' } | { kind: 'denied' | 'failed'; error: ErrorDescription };

interface ScanStart {
  status: StartStatus;
  startScan: (source: PhotoSource) => Promise<void>;
}

/** Picks a photo, reads it, and opens Review on the new scan. */
export function useScanStart(): ScanStart {
  const services = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const [status, setStatus] = useState<StartStatus>({ kind: 'idle' });

  async function readFirstPage(imageUri: string): Promise<void> {
    const scan: Scan = {
      id: journal.createId(),
      createdAt: toTimestamp(services.clock.getTimeMs()),
      state: 'reviewing',
      photos: [],
      lines: [],
      omittedLines: [],
    };
    setStatus({ kind: 'reading' });
    try {
      await readPage(journal, services, { scan, pageIndex: 0, imageUri });
      navigation.navigate('ScanReview', { scanId: scan.id });
      setStatus({ kind: 'idle' });
    } catch (error) {
      setStatus({ kind: 'failed', error: describeReadError(error) });
    }
  }

  async function startScan(source: PhotoSource): Promise<void> {
    const result = await services.photoPicker.pickImages({ source, purpose: 'scan', maxCount: 1 });
    if (result.kind === 'picked') {
      await readFirstPage(result.images[0].uri);
    } else if (result.kind !== 'cancelled') {
      const kind = result.kind === 'denied' ? 'denied' : 'failed';
      setStatus({ kind, error: describePickFailure(result) });
    }
  }

  return { status, startScan };
}
