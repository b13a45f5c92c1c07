import { useEffect, useRef, useState } from 'react';
import { BackupSession } from '../../../backup/BackupSession';
import { exportBackup, type ExportedBackup } from '../../../backup/exportBackup';
import { useServices } from '../../../services/useServices';
import { useJournal } from '../../../store/hooks/useJournal';
import { useProgress } from '../useProgress';

type ExportState =
  | { kind: 'editing'; password?: string }
  | { kind: 'exporting'; password?: string }
  | { kind: 'failed'; password?: string; error: unknown }
  | { kind: 'exported'; backup: ExportedBackup };

interface BackupExport {
  state: ExportState;
  percent: number;
  startExport: (password: string | undefined) => Promise<void>;
  cancelExport: () => void;
}

/** Runs an export. Leaving the screen cancels it and deletes its file. */
export function useBackupExport(): BackupExport {
  const services = useServices();
  const journal = useJournal();
  const sessionRef = useRef<BackupSession>(undefined);
  const [state, setState] = useState<ExportState>({ kind: 'editing' });
  const [percent, setProgress] = useProgress();

  useEffect(() => () => void sessionRef.current?.close(), []);

  async function startExport(password: string | undefined): Promise<void> {
    // The form validates asynchronously, so a double tap can submit it twice.
    void sessionRef.current?.close();
    const session = new BackupSession(journal, services);
    sessionRef.current = session;
    setProgress(0);
    setState({ kind: 'exporting', password });
    try {
      const backup = await exportBackup(session, { password, onProgress: setProgress });
      if (session.signal.aborted) return;
      services.haptics.playFeedback('success');
      setState({ kind: 'exported', backup });
    } catch (error) {
      if (session.signal.aborted) return;
      services.haptics.playFeedback('error');
      setState({ kind: 'failed', password, error });
      await session.close();
    }
  }

  function cancelExport(): void {
    if (state.kind !== 'exporting') return;
    void sessionRef.current?.close();
    setState({ kind: 'editing', password: state.password });
  }

  return { state, percent, startExport, cancelExport };
}
