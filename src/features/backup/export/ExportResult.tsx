import FileArchive from 'lucide-react-native/icons/file-archive';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { LAST_BACKUP_AT } from '../../../backup/backupValues';
import type { ExportedBackup } from '../../../backup/exportBackup';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useServices } from '../../../services/useServices';
import { saveValue } from '../../../store/commands/values';
import { useJournal } from '../../../store/hooks/useJournal';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { formatByteCount } from '../../../ui/format/formatByteCount';
import { formatCount, joinParts } from '../../../ui/format/formatText';
import { ListRow } from '../../../ui/ListRow';
import { StatusPage } from '../../../ui/StatusPage';
import { useWriteErrorAlert } from '../../../ui/writeErrors';

const READY_PAGE = {
  icon: PackageCheck,
  title: 'Your backup is ready',
  message: 'Save it somewhere other than this iPhone, like iCloud Drive or your computer.',
};

const SHARED_PAGE = {
  icon: FolderCheck,
  title: 'Did you save it?',
  message: 'The app doesn’t keep a copy, so make sure the file is where you want it.',
};

const SHARE_ERROR = {
  title: 'The backup couldn’t be shared',
  message: 'It hasn’t been saved anywhere yet. Try again.',
};

/**
 * Hands the file to the share sheet, and only on a tap: an export can finish behind App Lock.
 * The sheet does not report whether the file was saved, so the drinker confirms that.
 */
export function ExportResult({ backup }: { backup: ExportedBackup }): ReactElement {
  const { dialogs, sharing } = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const showWriteError = useWriteErrorAlert();
  const [isShared, setIsShared] = useState(false);
  const { missingPhotoCount } = backup;

  function shareBackup(): void {
    sharing.shareFile(backup.uri).then(
      () => setIsShared(true),
      () => dialogs.showAlert(SHARE_ERROR),
    );
  }

  function recordBackup(): void {
    saveValue(journal, LAST_BACKUP_AT, backup.createdAt).then(
      () => navigation.popToTop(),
      showWriteError,
    );
  }

  return (
    <>
      <StatusPage {...(isShared ? SHARED_PAGE : READY_PAGE)}>
        <RowGroup>
          <ListRow
            icon={backup.isEncrypted ? FileLock : FileArchive}
            title={backup.baseName}
            subtitle={joinParts([
              formatByteCount(backup.byteCount),
              backup.isEncrypted ? 'Password protected' : 'No password',
              missingPhotoCount > 0 && `${formatCount(missingPhotoCount, 'photo')} missing`,
            ])}
          />
        </RowGroup>
      </StatusPage>
      <BottomBar>
        {isShared ? (
          <>
            <Button label="Yes, it’s saved" onPress={recordBackup} />
            <Button label="Save or share again" variant="plain" onPress={shareBackup} />
          </>
        ) : (
          <Button label="Save or share" icon={Share} onPress={shareBackup} />
        )}
      </BottomBar>
    </>
  );
}
