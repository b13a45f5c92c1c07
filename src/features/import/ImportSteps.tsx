import { useMemo, useState, useTransition, type ReactElement } from 'react';
import type { ImportChoices } from '../../import-export/importChoices';
import type { ImportFile } from '../../import-export/parseImportFile';
import { detectFileDateOrder } from '../../import-export/planImport';
import { BusyPage } from '../../ui/BusyPage';
import { ColumnMappingForm } from './ColumnMappingForm';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportReview } from './ImportReview';

/** Asks what `file` leaves open, then continues to the preview. */
export function ImportSteps({ file }: { file: ImportFile }): ReactElement {
  const needsMapping = file.format.id === 'spreadsheet';
  const [choices, setChoices] = useState(file.preselectedChoices);
  const [isMapping, setIsMapping] = useState(needsMapping);
  const [isPending, startTransition] = useTransition();
  const { ambiguousDate } = useMemo(() => detectFileDateOrder(file, choices), [choices, file]);
  const editColumns = needsMapping ? () => setIsMapping(true) : undefined;

  /** The preview reads every row while it renders, so a transition shows activity until then. */
  function submitChoices(changes: Partial<ImportChoices>): void {
    startTransition(() => {
      setChoices({ ...choices, ...changes });
      setIsMapping(false);
    });
  }

  if (isPending) {
    return <BusyPage title="Preparing a preview" message="Nothing in your journal changes yet." />;
  }
  if (isMapping) {
    return (
      <ColumnMappingForm table={file.table} initialChoices={choices} onSubmit={submitChoices} />
    );
  }
  if (ambiguousDate && choices.dateOrder === undefined) {
    return (
      <DateOrderQuestion
        date={ambiguousDate}
        onAnswer={(dateOrder) => submitChoices({ dateOrder })}
        onBack={editColumns}
      />
    );
  }
  return (
    <ImportReview
      file={file}
      choices={choices}
      onChangeChoices={setChoices}
      onEditColumns={editColumns}
    />
  );
}
