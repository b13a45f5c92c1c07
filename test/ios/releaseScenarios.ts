// The entry point of the bundle that releaseBundle.test.ts runs.
import { createMemoryFileSystem } from '../../dev/stand-ins/memoryFileSystem';
import { BackupSession } from '../../src/backup/BackupSession';
import { exportBackup } from '../../src/backup/exportBackup';
import { importBackup } from '../../src/backup/importBackup';
import { stageBackup } from '../../src/backup/stageBackup';
import { toMomentForm } from '../../src/domain/capture/momentForm';
import { createMomentFormSchema } from '../../src/domain/capture/momentFormSchema';
import { parseImportFile } from '../../src/import-export/parseImportFile';
import { planImport } from '../../src/import-export/planImport';
import { systemClock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { Journal } from '../../src/store/Journal';
import { decodeChangeset } from '../../src/sync/changesetFormat';

const INPUT_URI = 'file:///container/tmp/input';

/** Imports the backup in `bytes`, exports the journal, and returns the new backup's manifest. */
async function copyBackup(
  hostServices: Pick<Services, 'crypto' | 'database' | 'random'>,
  bytes: Uint8Array,
  password?: string,
) {
  const fileSystem = createMemoryFileSystem({ files: new Map([[INPUT_URI, bytes]]) });
  const services = { ...hostServices, clock: systemClock, fileSystem };
  const journal = await Journal.open(services);
  const session = new BackupSession(journal, services);
  await importBackup(session, await stageBackup(session, INPUT_URI), 'merge');
  const { uri } = await exportBackup(session, { password });
  return stageBackup(new BackupSession(journal, services), uri, { password });
}

function listImportedNames(bytes: Uint8Array) {
  const file = parseImportFile(bytes);
  const plan = planImport(file, file.preselectedChoices, systemClock);
  return plan.entries.map(({ moment }) => moment.name);
}

async function listInvalidFields(name: string) {
  const form = toMomentForm({ name, utcOffsetMinutes: 0 });
  const { issues = [] } = await createMomentFormSchema(2027)['~standard'].validate(form);
  return Array.from(issues, ({ path }) => path[0]);
}

globalThis.releaseScenarios = { copyBackup, decodeChangeset, listImportedNames, listInvalidFields };
