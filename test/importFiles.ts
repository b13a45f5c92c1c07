import { readFileSync } from 'node:fs';
import { commitImport } from '../src/import-export/commitImport';
import type { ImportChoices } from '../src/import-export/importChoices';
import { parseImportFile } from '../src/import-export/parseImportFile';
import { planImport } from '../src/import-export/planImport';
import type { Journal } from '../src/store/Journal';
import { createFakeClock } from './fakes/fakeClock';

export const FIXTURE_DIRECTORY = `${__dirname}/fixtures/import`;

export type FileContent = string | Uint8Array;

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`));
}

export function toBytes(content: FileContent, encoding: BufferEncoding = 'utf8') {
  return typeof content === 'string' ? new Uint8Array(Buffer.from(content, encoding)) : content;
}

/** Returns a clock with the offsets of the IANA zone `timeZone`, daylight saving included. */
function createZonedClock(timeZone: string) {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return {
    ...createFakeClock(),
    getUtcOffsetMinutes(timeMs: number) {
      const offset = formatter.format(timeMs).split('GMT')[1] || 'Z';
      return 0 - Date.parse(`1970-01-01T00:00${offset}`) / 60_000;
    },
  };
}

export function planFile(
  content: FileContent,
  choices: Partial<ImportChoices> = {},
  timeZone = 'UTC',
) {
  const file = parseImportFile(toBytes(content));
  const clock = createZonedClock(timeZone);
  const plan = planImport(file, { ...file.preselectedChoices, ...choices }, clock);
  return { file, plan, moments: plan.entries.map(({ moment }) => moment) };
}

export function importFile(journal: Journal, content: FileContent, timeZone?: string) {
  const { file, plan } = planFile(content, {}, timeZone);
  return commitImport(journal, file.format.id, plan);
}
