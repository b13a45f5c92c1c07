import type { FormatId } from '../../import-export/formats/importFormat';

/** Each completes "From …". */
export const SOURCE_NAMES: Record<FormatId, string> = {
  vivino: 'Vivino',
  'cellartracker-consumed': 'CellarTracker',
  'cellartracker-notes': 'CellarTracker',
  untappd: 'Untappd',
  journal: 'your exported journal',
  spreadsheet: 'your spreadsheet',
};
