/** Runs the app's importer on one file, with its preselected choices: see docs/import.md. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseImportFile } from '../src/import-export/parseImportFile';
import { detectFileDateOrder, planImport } from '../src/import-export/planImport';
import { DATE_ORDERS } from '../src/import-export/values/parseCalendarDate';
import { systemClock } from '../src/services/clock';
import { summarizeImport } from './summarizeImport';

const DATE_ORDER_OPTION = `--date-order ${DATE_ORDERS.join('|')}`;
const USAGE = `Usage: npm run -s import:preview -- [--full] [${DATE_ORDER_OPTION}] FILE`;

function previewImport(): object {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, full: { type: 'boolean' } },
  });
  const [path] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (path === undefined || positionals.length > 1 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }

  const file = parseImportFile(readFileSync(path));
  const choices = { ...file.preselectedChoices, dateOrder };
  if (file.format.id === 'spreadsheet' && choices.columns.name === undefined) {
    throw new Error(`No drink name column was found among: ${file.table.columnNames.join(', ')}`);
  }
  const { ambiguousDate } = detectFileDateOrder(file, choices);
  if (ambiguousDate && dateOrder === undefined) {
    throw new Error(`The date "${ambiguousDate.text}" is ambiguous. Pass ${DATE_ORDER_OPTION}`);
  }
  const plan = planImport(file, choices, systemClock);
  return values.full ? plan : summarizeImport(file, plan);
}

try {
  console.log(JSON.stringify(previewImport(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
