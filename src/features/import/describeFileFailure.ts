import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Quote from 'lucide-react-native/icons/quote';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { ImportError } from '../../import-export/ImportError';
import { MAX_FILE_BYTE_COUNT } from '../../import-export/table/assertImportableFile';
import { formatByteCount } from '../../ui/format/formatByteCount';
import type { ErrorDescription } from '../../ui/writeErrors';

export function describeFileFailure(error: unknown): ErrorDescription & { icon: LucideIcon } {
  if (!(error instanceof ImportError)) {
    return {
      icon: CircleAlert,
      title: 'This file couldn’t be read',
      message: 'Check that it has finished downloading, or save it again as CSV.',
    };
  }
  switch (error.code) {
    case 'too_large':
      return {
        icon: FileX,
        title: 'This file is too large',
        message: `The limit is ${formatByteCount(MAX_FILE_BYTE_COUNT)}. If it’s the right file, split it and import each part.`,
      };
    case 'backup_file':
      return {
        icon: ArchiveRestore,
        title: 'This is a journal backup',
        message: 'Choose it again as a backup, and it comes back whole, photos included.',
      };
    case 'workbook_file':
      return {
        icon: FileSpreadsheet,
        title: 'Save this spreadsheet as CSV first',
        message: 'Open it in Numbers or Excel, export it as CSV, then choose that copy.',
      };
    case 'zip_file':
      return {
        icon: FileArchive,
        title: 'This file is still zipped',
        message: 'Tap it in Files to unzip it, then choose the CSV file inside.',
      };
    case 'unsupported_format':
      return {
        icon: FileQuestionMark,
        title: 'There’s no list of drinks in this file',
        message:
          'Choose a CSV or JSON file. If you just downloaded this one, it may be a sign-in page: sign in and export again.',
      };
    case 'empty_file':
      return {
        icon: FileQuestionMark,
        title: 'This file is empty',
        message: 'It has no rows to import. Try exporting it again.',
      };
    case 'invalid_json':
      return {
        icon: FileX,
        title: 'This JSON file is damaged',
        message: 'It was cut short or edited. Download it again.',
      };
    case 'unterminated_quote':
      return {
        icon: Quote,
        title: 'A quotation mark isn’t closed',
        message: `It opens on line ${error.lineNumber}, so the rows after it can’t be told apart. Download the file again, or fix that line.`,
      };
    case 'inventory_file':
      return {
        icon: Warehouse,
        title: 'This is your cellar list',
        message:
          'It holds bottles you own, not ones you’ve had. From CellarTracker, export your tasting notes or consumed bottles. From Vivino, choose “full_wine_list.csv”.',
      };
  }
}
