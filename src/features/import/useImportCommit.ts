import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { commitImport } from '../../import-export/commitImport';
import type { FormatId } from '../../import-export/formats/importFormat';
import type { ImportPlan } from '../../import-export/planImport';
import { useServices } from '../../services/useServices';
import { useJournal } from '../../store/hooks/useJournal';
import { useWriteErrorAlert } from '../../ui/writeErrors';
import { useUndoImport } from './useUndoImport';

type CommitState =
  | { kind: 'idle' }
  | { kind: 'importing'; plan: ImportPlan }
  | { kind: 'imported'; momentCount: number };

interface ImportCommit {
  state: CommitState;
  startImport: (plan: ImportPlan) => void;
  requestUndo: () => void;
}

/** A failure or an undo returns `state` to `idle`. */
export function useImportCommit(formatId: FormatId): ImportCommit {
  const { haptics } = useServices();
  const journal = useJournal();
  const showWriteError = useWriteErrorAlert();
  const [state, setState] = useState<CommitState>({ kind: 'idle' });
  const requestUndo = useUndoImport(() => setState({ kind: 'idle' }));

  // An effect, so that the activity indicator has rendered before the commit starts.
  useEffect(() => {
    if (state.kind !== 'importing') return;
    commitImport(journal, formatId, state.plan).then(
      (momentCount) => {
        haptics.playFeedback('success');
        setState({ kind: 'imported', momentCount });
      },
      (error) => {
        showWriteError(error);
        setState({ kind: 'idle' });
      },
    );
  }, [formatId, haptics, journal, showWriteError, state]);

  // The commit cannot be cancelled, and its outcome must be seen.
  usePreventRemove(state.kind === 'importing', () => undefined);

  return { state, startImport: (plan) => setState({ kind: 'importing', plan }), requestUndo };
}
