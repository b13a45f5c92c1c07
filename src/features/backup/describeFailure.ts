import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {
  BACKUP_FILE_EXTENSION,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from '../../backup/archiveLayout';
import { BackupError, type BackupErrorCode } from '../../backup/BackupError';
import { StorageFullError } from '../../services/errors';
import { formatByteCount } from '../../ui/format/formatByteCount';
import { STORAGE_FULL_ERROR, type ErrorDescription } from '../../ui/writeErrors';

interface Failure extends ErrorDescription {
  icon: LucideIcon;
}

const UNCHANGED = 'Your journal hasn’t changed.';

function describeFileFailure(code: BackupErrorCode): Failure {
  switch (code) {
    case 'notBackup':
      return {
        icon: FileQuestionMark,
        title: 'This file isn’t a backup',
        message: `${UNCHANGED} Look for a file that ends in “${BACKUP_FILE_EXTENSION}”. If yours is zipped, unzip it in Files first.`,
      };
    case 'newerFormat':
      return {
        icon: CircleArrowUp,
        title: 'Update the app to open this backup',
        message: `A newer version of the app made it. ${UNCHANGED} Update, then import it again.`,
      };
    case 'tooLarge':
      return {
        icon: FileX,
        title: 'This backup is too large',
        message: `It holds a photo over ${formatByteCount(MAX_PHOTO_BYTE_COUNT)} or more than ${formatByteCount(MAX_MANIFEST_BYTE_COUNT)} of text. ${UNCHANGED}`,
      };
    default:
      return {
        icon: FileX,
        title: 'This backup is damaged',
        message: `Part of the file is missing or altered. ${UNCHANGED} Download it again, or try an earlier backup.`,
      };
  }
}

function describeDeviceFailure(error: unknown, title: string): Failure {
  return error instanceof StorageFullError
    ? { icon: HardDrive, ...STORAGE_FULL_ERROR }
    : { icon: CircleAlert, title, message: `${UNCHANGED} Try again, or restart your iPhone.` };
}

export function describeExportFailure(error: unknown): Failure {
  return describeDeviceFailure(error, 'The backup wasn’t created');
}

export function describeImportFailure(error: unknown): Failure {
  return error instanceof BackupError
    ? describeFileFailure(error.code)
    : describeDeviceFailure(error, 'The backup wasn’t imported');
}
