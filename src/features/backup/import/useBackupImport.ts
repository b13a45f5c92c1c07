import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackupError } from '../../../backup/BackupError';
import { BackupSession } from '../../../backup/BackupSession';
import { importBackup, type ImportMode, type ImportPlan } from '../../../backup/importBackup';
import type { Manifest } from '../../../backup/manifest';
import { stageBackup } from '../../../backup/stageBackup';
import { useServices } from '../../../services/useServices';
import { useJournal } from '../../../store/hooks/useJournal';
import { useProgress } from '../useProgress';

type ImportState =
  | { kind: 'staging' }
  | { kind: 'locked'; isPasswordIncorrect: boolean }
  | { kind: 'staged'; manifest: Manifest }
  | { kind: 'importing' }
  | { kind: 'imported'; plan: ImportPlan }
  | { kind: 'failed'; error: unknown };

interface BackupImport {
  state: ImportState;
  percent: number;
  submitPassword: (password: string) => void;
  startImport: (mode: ImportMode) => Promise<void>;
  retryImport: () => void;
}

function toFailureState(error: unknown): ImportState {
  const code = error instanceof BackupError ? error.code : undefined;
  return code === 'passwordRequired' || code === 'incorrectPassword'
    ? { kind: 'locked', isPasswordIncorrect: code === 'incorrectPassword' }
    : { kind: 'failed', error };
}

/**
 * Imports the file at `documentUri`, which must not change between renders. Leaving the screen
 * cancels the reading, and deletes the file and whatever was extracted from it.
 */
export function useBackupImport(documentUri: string): BackupImport {
  const services = useServices();
  const { haptics } = services;
  const journal = useJournal();
  const [session] = useState(() => new BackupSession(journal, services));
  const [state, setState] = useState<ImportState>({ kind: 'staging' });
  const [password, setPassword] = useState<string>();
  const [percent, setProgress] = useProgress();

  const isStaging = state.kind === 'staging';
  useEffect(() => {
    if (!isStaging) return;
    stageBackup(session, documentUri, { password, onProgress: setProgress }).then(
      (manifest) => setState({ kind: 'staged', manifest }),
      (error) => setState(toFailureState(error)),
    );
  }, [documentUri, isStaging, password, session, setProgress]);

  useEffect(() => () => void session.close(), [session]);

  // The commit cannot be cancelled, and its outcome must be seen.
  usePreventRemove(state.kind === 'importing', () => undefined);

  function retryImport(): void {
    setProgress(0);
    setState({ kind: 'staging' });
  }

  function submitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    retryImport();
  }

  async function startImport(mode: ImportMode): Promise<void> {
    if (state.kind !== 'staged') return;
    setState({ kind: 'importing' });
    try {
      const plan = await importBackup(session, state.manifest, mode);
      haptics.playFeedback('success');
      setState({ kind: 'imported', plan });
    } catch (error) {
      haptics.playFeedback('error');
      setState({ kind: 'failed', error });
    }
  }

  return { state, percent, submitPassword, startImport, retryImport };
}
