import { SKIP_REASONS, type SkippedRow, type SkipReason } from '../../../import-export/planImport';
import { shortenExample } from '../shortenExample';

const MAX_EXAMPLE_COUNT = 2;

const REASON_TITLES: Record<SkipReason, string> = {
  extra_cells: 'More cells than columns',
  missing_name: 'No drink name',
  not_tasted: 'Listed, but not tasted',
  scanned_without_rating: 'Scanned, but not rated',
  duplicate: 'Repeated in this file',
  in_journal: 'Already in your journal',
  deleted: 'Deleted from your journal',
};

interface SkippedGroup {
  title: string;
  subtitle: string;
  count: number;
}

function listExamples(rows: SkippedRow[]): string {
  const examples = rows
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(({ name, rowNumber }) => (name ? shortenExample(name) : `Entry ${rowNumber}`));
  const remainingCount = rows.length - examples.length;
  return remainingCount > 0
    ? `${examples.join(', ')} and ${remainingCount.toLocaleString()} more`
    : examples.join(' and ');
}

export function describeSkippedRows(skippedRows: SkippedRow[]): SkippedGroup[] {
  return SKIP_REASONS.map((reason) => {
    const rows = skippedRows.filter((row) => row.reason === reason);
    return { title: REASON_TITLES[reason], subtitle: listExamples(rows), count: rows.length };
  }).filter(({ count }) => count > 0);
}
