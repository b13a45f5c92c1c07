import { useCallback, useMemo, type ReactElement } from 'react';
import { excludeJournalMoments } from '../../import-export/commitImport';
import { planImport } from '../../import-export/planImport';
import { useServices } from '../../services/useServices';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { BusyPage } from '../../ui/BusyPage';
import { ImportResult } from './ImportResult';
import { ChoiceRows, type ChoiceProps } from './preview/ChoiceRows';
import { PlanPreview } from './preview/PlanPreview';
import { useImportCommit } from './useImportCommit';
import { usePreviousStep } from './usePreviousStep';

/** Previews the import, with counts that follow the journal during a sync, and then performs it. */
export function ImportReview(props: ChoiceProps): ReactElement {
  const { file, choices } = props;
  const { clock } = useServices();
  const { state, startImport, requestUndo } = useImportCommit(file.format.id);
  const filePlan = useMemo(() => planImport(file, choices, clock), [choices, clock, file]);
  const plan = useJournalQuery(
    useCallback((records) => excludeJournalMoments(filePlan, records), [filePlan]),
  );
  usePreviousStep(state.kind === 'idle' ? props.onEditColumns : undefined);

  switch (state.kind) {
    case 'idle':
      return (
        <PlanPreview file={file} plan={plan} onImport={() => startImport(plan)}>
          <ChoiceRows {...props} plan={plan} />
        </PlanPreview>
      );
    case 'importing':
      return (
        <BusyPage title="Saving to your journal" message="Keep the app open until it’s done." />
      );
    case 'imported':
      return <ImportResult momentCount={state.momentCount} onUndo={requestUndo} />;
  }
}
