import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { BackupSession } from '../../backup/BackupSession';
import { exportSpreadsheet } from '../../import-export/exportSpreadsheet';
import { getToday } from '../../services/clock';
import { StorageFullError } from '../../services/errors';
import type { Services } from '../../services/services';
import { useServices } from '../../services/useServices';
import { useJournal } from '../../store/hooks/useJournal';
import { useMomentCount } from '../../store/hooks/useMomentCount';
import type { Journal } from '../../store/Journal';
import { formatCount } from '../../ui/format/formatText';
import { ButtonRow, ListRow } from '../../ui/ListRow';
import { STORAGE_FULL_ERROR } from '../../ui/writeErrors';

const TITLE = 'Export as spreadsheet';
const EXPORT_ERROR = {
  title: 'The spreadsheet wasn’t exported',
  message: 'Your journal hasn’t changed. Try again.',
};

async function shareSpreadsheet(journal: Journal, services: Services): Promise<void> {
  const { clock, fileSystem, sharing } = services;
  // The next launch deletes the session's directory if the process ends under the share sheet.
  const session = new BackupSession(journal, services);
  const uri = `${session.directoryUri}/Journal-${getToday(clock)}.csv`;
  try {
    await fileSystem.writeFile(uri, exportSpreadsheet(journal.records));
    await sharing.shareFile(uri);
  } finally {
    await session.close();
  }
}

export function SpreadsheetExportRow(): ReactElement {
  const services = useServices();
  const journal = useJournal();
  const momentCount = useMomentCount();
  const [isSharing, setIsSharing] = useState(false);
  if (momentCount === 0) {
    return <ListRow icon={FileSpreadsheet} title={TITLE} subtitle="No moments yet" />;
  }

  function startExport(): void {
    setIsSharing(true);
    shareSpreadsheet(journal, services)
      .finally(() => setIsSharing(false))
      .catch((error) =>
        services.dialogs.showAlert(
          error instanceof StorageFullError ? STORAGE_FULL_ERROR : EXPORT_ERROR,
        ),
      );
  }

  return (
    <ButtonRow
      icon={FileSpreadsheet}
      title={TITLE}
      subtitle={`${formatCount(momentCount, 'moment')}, without photos`}
      trailingIcon={Share}
      isDisabled={isSharing}
      onPress={startExport}
    />
  );
}
