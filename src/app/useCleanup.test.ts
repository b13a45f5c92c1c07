import { listTemporaryUris } from '../../test/backupSteps';
import { buildMoment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { advanceTime, loadStoredRecords, renderApp, setLifecycleState } from '../../test/renderApp';
import { BackupSession } from '../backup/BackupSession';
import { exportBackup } from '../backup/exportBackup';
import { DAY_MS } from '../domain/localTime';
import { listRecentlyDeleted } from '../store/commands/recentlyDeleted';
import { Journal } from '../store/Journal';

test('a launch purges only the expired moments', async () => {
  const expired = buildMoment({ deletedAt: '2026-12-01T00:00:00.000Z' });
  const recent = buildMoment({ deletedAt: TEST_NOW });

  const services = await renderApp({ moments: [expired, recent] });

  expect(listRecentlyDeleted(await loadStoredRecords(services))).toEqual([recent]);
});

test('a return to the foreground purges a moment that expired in the background', async () => {
  const services = await renderApp({ moments: [buildMoment({ deletedAt: TEST_NOW })] });
  await setLifecycleState(services, 'background');
  await advanceTime(services, 30 * DAY_MS);

  await setLifecycleState(services, 'active');

  expect(listRecentlyDeleted(await loadStoredRecords(services))).toEqual([]);
});

test('a launch deletes the staging files of a session that was never closed', async () => {
  const services = await createTestServices();
  await exportBackup(new BackupSession(await Journal.open(services), services));
  expect(listTemporaryUris(services)).toHaveLength(1);

  await renderApp({}, services);

  expect(listTemporaryUris(services)).toEqual([]);
});
