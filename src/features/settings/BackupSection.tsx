import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { LAST_BACKUP_AT } from '../../backup/backupValues';
import { useFileImport } from '../../navigation/useFileImport';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { getDeviceTime } from '../../services/clock';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';
import { useStoredValue } from '../../store/hooks/useRecords';
import { RowGroup } from '../../ui/Card';
import { formatShortDateTime } from '../../ui/format/formatDate';
import { ButtonRow } from '../../ui/ListRow';
import { FormSection } from '../../ui/Section';

export function BackupSection(): ReactElement {
  const { clock } = useServices();
  const navigation = useRootNavigation();
  const startImport = useFileImport();
  const today = useToday();
  const lastBackupAt = useStoredValue(LAST_BACKUP_AT);
  const status =
    lastBackupAt === undefined
      ? 'No backup yet'
      : `Last backup: ${formatShortDateTime(getDeviceTime(clock, Date.parse(lastBackupAt)), today)}`;
  return (
    <FormSection title="Backups">
      <RowGroup>
        <ButtonRow
          icon={Share}
          title="Export backup"
          subtitle={status}
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ButtonRow
          icon={ArchiveRestore}
          title="Import backup"
          onPress={() => startImport('ImportBackup')}
        />
      </RowGroup>
    </FormSection>
  );
}
