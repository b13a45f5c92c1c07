import { getMomentDate } from '../src/domain/localTime';
import type { ImportEntry } from '../src/import-export/createEntry';
import type { ImportFile } from '../src/import-export/parseImportFile';
import type { ImportPlan } from '../src/import-export/planImport';

function summarizeEntry({ rowNumber, moment }: ImportEntry): object {
  return {
    rowNumber,
    name: moment.name,
    category: moment.category,
    producer: moment.producer ?? null,
    vintage: moment.vintage ?? null,
    rating: moment.rating ?? null,
    sourceRating: moment.sourceRating ?? null,
    localDate: getMomentDate(moment) ?? null,
  };
}

function listEntryWarnings(entry: ImportEntry): string[] {
  const warnings = entry.unreadableValues.map(({ field, text }) => `unreadable ${field} "${text}"`);
  if (entry.isNoteTruncated) warnings.push('truncated note');
  return warnings.map((warning) => `row ${entry.rowNumber}: ${warning}`);
}

/** Returns the form of the `.expected.json` files in test/fixtures/import. */
export function summarizeImport(file: ImportFile, { entries, skippedRows }: ImportPlan): object {
  const warnings = [...file.warnings, ...entries.flatMap(listEntryWarnings)];
  return {
    format: file.format.id,
    moments: entries.map(summarizeEntry),
    skipped: skippedRows.map(({ rowNumber, reason }) => ({ rowNumber, reason })),
    ...(warnings.length > 0 && { warnings }),
  };
}
