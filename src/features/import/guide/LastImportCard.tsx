import type { ReactElement } from 'react';
import { LAST_IMPORT, listUndoableMoments } from '../../../import-export/undoImport';
import { getDeviceTime } from '../../../services/clock';
import { useServices } from '../../../services/useServices';
import { useToday } from '../../../services/useToday';
import { useJournalQuery } from '../../../store/hooks/useJournalQuery';
import { useStoredValue } from '../../../store/hooks/useRecords';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { formatShortDate } from '../../../ui/format/formatDate';
import { formatCount, joinParts } from '../../../ui/format/formatText';
import { ListRow } from '../../../ui/ListRow';
import { FormSection } from '../../../ui/Section';
import { SOURCE_NAMES } from '../sourceNames';
import { useUndoImport } from '../useUndoImport';

/** Keeps Undo within reach after the drinker has looked through the imported moments. */
export function LastImportCard(): ReactElement | null {
  const { clock } = useServices();
  const today = useToday();
  const lastImport = useStoredValue(LAST_IMPORT);
  const undoableMoments = useJournalQuery(listUndoableMoments);
  const requestUndo = useUndoImport();
  if (lastImport === undefined || undoableMoments.length === 0) return null;

  const { formatId, importedAt, createdIds } = lastImport;
  const date = formatShortDate(getDeviceTime(clock, Date.parse(importedAt)), today);
  return (
    <FormSection title="Last import">
      <RowGroup>
        <ListRow
          title={`From ${SOURCE_NAMES[formatId]}`}
          subtitle={joinParts([date, formatCount(createdIds.moments.length, 'moment')])}
        >
          <Button
            label="Undo"
            accessibilityLabel="Undo last import"
            variant="secondary"
            size="small"
            onPress={requestUndo}
          />
        </ListRow>
      </RowGroup>
    </FormSection>
  );
}
