import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { listUnmappedColumns } from '../../../import-export/formats/spreadsheet';
import type { ImportChoices } from '../../../import-export/importChoices';
import type { ImportFile } from '../../../import-export/parseImportFile';
import type { ImportPlan } from '../../../import-export/planImport';
import { RowGroup } from '../../../ui/Card';
import { ButtonRow, SwitchRow } from '../../../ui/ListRow';
import { DATE_ORDER_LABELS } from '../DateOrderQuestion';

export interface ChoiceProps {
  file: ImportFile;
  choices: ImportChoices;
  onChangeChoices: (choices: ImportChoices) => void;
  /** Absent for an app's format, whose columns are fixed. */
  onEditColumns: (() => void) | undefined;
}

/** The choices that apply to this file, and the way back to the answered questions. */
export function ChoiceRows({
  file,
  plan,
  choices,
  onChangeChoices,
  onEditColumns,
}: ChoiceProps & { plan: ImportPlan }): ReactElement | null {
  const { dateOrder, includesUnratedScans = false, keepsUnmappedColumns = false } = choices;
  const hasUnratedScans =
    includesUnratedScans ||
    plan.skippedRows.some(({ reason }) => reason === 'scanned_without_rating');
  if (!hasUnratedScans && !dateOrder && !onEditColumns) return null;

  const unmappedColumns = onEditColumns ? listUnmappedColumns(file.table, choices.columns) : [];
  return (
    <RowGroup>
      {hasUnratedScans && (
        <SwitchRow
          icon={ScanLine}
          title="Include unrated scans"
          subtitle="Some may be from a shop shelf"
          value={includesUnratedScans}
          onChange={(value) => onChangeChoices({ ...choices, includesUnratedScans: value })}
        />
      )}
      {unmappedColumns.length > 0 && (
        <SwitchRow
          icon={NotebookPen}
          title="Add other columns to notes"
          subtitle={`${keepsUnmappedColumns ? 'Added' : 'Left out'}: ${unmappedColumns.join(', ')}`}
          value={keepsUnmappedColumns}
          onChange={(value) => onChangeChoices({ ...choices, keepsUnmappedColumns: value })}
        />
      )}
      {onEditColumns && (
        <ButtonRow icon={Columns3} title="Change columns" onPress={onEditColumns} />
      )}
      {dateOrder && (
        <ButtonRow
          icon={CalendarDays}
          title="Change how dates are read"
          subtitle={DATE_ORDER_LABELS[dateOrder]}
          onPress={() => onChangeChoices({ ...choices, dateOrder: undefined })}
        />
      )}
    </RowGroup>
  );
}
